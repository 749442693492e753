import { checkInput } from '@finlit/shared/input/check';
import { limits } from '@finlit/shared/limits';
import { type Source, uploadQuery } from '@finlit/shared/resources/inputs';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { request } from '#/api/client';
import { describeFailure } from '#/api/failure';
import { pickFile } from '#/platform/pick-file';
import { Button } from '#/ui/button';
import { Field } from '#/ui/form/field';
import { TextField } from '#/ui/form/text-field';
import type { Form } from '#/ui/form/use-form';
import { Row, Stack } from '#/ui/layout';
import { Notice } from '#/ui/status';

const mostSize = `${limits.uploadBytes / 1024 / 1024} MB`;

interface Props {
  form: Pick<Form<Source>, 'field' | 'set'>;
  /** What the record's own PDF was called. */
  savedName?: string | null;
  onNewLink?(url: string): void;
}

/** A link, or a PDF that is uploaded as soon as it is chosen. */
export function SourceField({ form, savedName, onNewLink }: Props): ReactNode {
  const fileKey = form.field('fileKey');
  const [fileName, setFileName] = useState<string>();
  const saved = savedName ? `${savedName} is attached` : 'A PDF is attached';
  const [problem, setProblem] = useState<string>();

  async function upload(): Promise<void> {
    const file = await pickFile(['application/pdf']);
    if (!file) return;
    if (file.size > limits.uploadBytes) return setProblem(`A file can be at most ${mostSize}.`);
    try {
      // A name that could not be saved must not keep the file out.
      const name = checkInput(uploadQuery, { fileName: file.name });
      const query = name.ok ? name.value : {};
      fileKey.onChange((await request('POST /uploads', { query, file: await file.read() })).fileKey);
      form.set('url', '');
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
          title={fileName ? `Uploaded ${fileName}` : saved}
          action={<Button kind="secondary" compact label="Remove PDF" onPress={() => fileKey.onChange('')} />}
        />
      </Field>
    );
  }
  const url = form.field('url');
  function changeLink(text: string): void {
    url.onChange(text);
    onNewLink?.(text);
  }
  return (
    <Stack gap="lg">
      <TextField label="Link" kind="link" {...url} onChange={changeLink} />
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
