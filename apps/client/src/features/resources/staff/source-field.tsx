import { limits } from '@finlit/shared/limits';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { request } from '#/api/client';
import { describeFailure } from '#/api/failure';
import { pickFile } from '#/platform/pick-file';
import { Button } from '#/ui/button';
import { type Binding, Field } from '#/ui/form/field';
import { TextField } from '#/ui/form/text-field';
import { Row, Stack } from '#/ui/layout';
import { Notice } from '#/ui/status';

const mostSize = `${limits.uploadBytes / 1024 / 1024} MB`;

/** A link, or a PDF that is uploaded as soon as it is chosen. */
export function SourceField({ url, fileKey }: { url: Binding<string>; fileKey: Binding<string> }): ReactNode {
  const [fileName, setFileName] = useState<string>();
  const [problem, setProblem] = useState<string>();

  async function upload(): Promise<void> {
    const file = await pickFile(['application/pdf']);
    if (!file) return;
    if (file.size > limits.uploadBytes) return setProblem(`A file can be at most ${mostSize}.`);
    try {
      fileKey.onChange((await request('POST /uploads', { file: await file.read() })).fileKey);
      url.onChange('');
      setFileName(file.name);
      setProblem(undefined);
    } catch (error) {
      setProblem(describeFailure(error));
    }
  }

  const error = problem ?? fileKey.error;
  if (fileKey.value) {
    return (
      <Field label="PDF" error={error}>
        <Notice
          status="success"
          title={fileName ? `Uploaded ${fileName}` : 'A PDF is attached'}
          action={<Button kind="secondary" compact label="Remove PDF" onPress={() => fileKey.onChange('')} />}
        />
      </Field>
    );
  }
  return (
    <Stack gap="lg">
      <TextField label="Link" kind="link" {...url} />
      <Field
        label="Or use a file"
        hint={`Up to ${mostSize}. It stays readable offline once opened.`}
        error={error}
      >
        <Row>
          <Button kind="secondary" compact icon={Upload} label="Upload a PDF" onPress={upload} needsNetwork />
        </Row>
      </Field>
    </Stack>
  );
}
