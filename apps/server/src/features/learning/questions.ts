import type { QuestionInput } from '@finlit/shared/learning/inputs';
import { asColumns } from '../../db/columns';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';

/** A question keeps its answers while its choices and its key stay the same. Otherwise it is asked afresh. */
export async function replaceQuestions(
  { tx }: Work,
  lessonId: string,
  questions: QuestionInput[],
): Promise<void> {
  const before = await tx
    .selectFrom('lessonQuestions')
    .selectAll()
    .where('lessonId', '=', lessonId)
    .execute();
  const dropped = new Set(before.map(({ id }) => id));
  const rows = questions.map(({ id, choices: listed, ...plain }, position) => {
    const choices = JSON.stringify(listed);
    const same = before.find(
      (old) => old.id === id && old.choices === choices && old.answer === plain.answer,
    );
    const keptId = same && dropped.delete(same.id) ? same.id : undefined;
    return { ...asColumns('lessonQuestions', plain), id: keptId ?? newId(), lessonId, position, choices };
  });

  if (dropped.size > 0)
    await tx
      .deleteFrom('lessonAnswers')
      .where('questionId', 'in', [...dropped])
      .execute();
  if (before.length > 0) await tx.deleteFrom('lessonQuestions').where('lessonId', '=', lessonId).execute();
  if (rows.length > 0) await tx.insertInto('lessonQuestions').values(rows).execute();
}
