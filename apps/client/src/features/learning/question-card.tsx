import type { AnswerResult, Question } from '@finlit/shared/learning/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '#/ui/button';
import { type Glyph, Icon } from '#/ui/icon';
import { Row, Stack } from '#/ui/layout';
import { Notice } from '#/ui/status';
import { Tap } from '#/ui/tap';
import { Text } from '#/ui/text';
import { type Color, radius, space, useColors } from '#/ui/theme';

const looks = {
  plain: { glyph: Circle, mark: 'border', edge: 'rule', fill: 'ground' },
  picked: { glyph: CircleDot, mark: 'primary', edge: 'primary', fill: 'wash' },
  right: { glyph: CircleCheck, mark: 'success', edge: 'success', fill: 'ground', note: 'Right answer' },
  missed: { glyph: CircleX, mark: 'warning', edge: 'warning', fill: 'ground', note: 'Your answer' },
} satisfies Record<string, Look>;

interface Look {
  glyph: Glyph;
  mark: Color;
  edge: Color;
  fill: Color;
  note?: string;
}

function lookOf(index: number, picked: number | undefined, result: AnswerResult | null): Look {
  if (index === result?.answer) return looks.right;
  if (index !== picked) return looks.plain;
  return result ? looks.missed : looks.picked;
}

const verdictOf = ({ choice, answer }: AnswerResult): string =>
  choice === answer ? "That's right" : 'Not quite';

interface Props {
  question: Question;
  number: number;
  onAnswer(choice: number): Promise<AnswerResult>;
}

export function QuestionCard({ question, number, onAnswer }: Props): ReactNode {
  const colors = useColors();
  const [chosen, setChosen] = useState<number>();
  const [justGiven, setJustGiven] = useState<AnswerResult | null>(null);
  const result = question.result ?? justGiven;
  const picked = result?.choice ?? chosen;

  async function check(choice: number): Promise<void> {
    const given = await onAnswer(choice);
    setJustGiven(given);
    AccessibilityInfo.announceForAccessibility(`${verdictOf(given)}. ${given.explanation}`);
  }

  return (
    <Stack gap="sm" style={{ paddingBottom: space.md }}>
      <Text variant="strong" style={{ marginBottom: space.xs }}>
        {number}. {question.prompt}
      </Text>
      <Stack gap="sm" role="radiogroup" aria-label={question.prompt}>
        {question.choices.map((choice, index) => {
          const { glyph, mark, edge, fill, note } = lookOf(index, picked, result);
          return (
            <Tap
              key={choice}
              role="radio"
              aria-checked={index === picked}
              disabled={result !== null}
              onPress={() => setChosen(index)}
              style={{
                flexDirection: 'row',
                alignItems: 'center',
                gap: space.md,
                minHeight: 48,
                paddingHorizontal: space.md,
                paddingVertical: space.sm,
                borderWidth: 1,
                borderRadius: radius.control,
                borderColor: colors[edge],
                backgroundColor: colors[fill],
              }}
            >
              <Icon glyph={glyph} color={mark} />
              <Text style={{ flex: 1 }}>{choice}</Text>
              {note && (
                <Text variant="caption" color={mark}>
                  {note}
                </Text>
              )}
            </Tap>
          );
        })}
      </Stack>
      <View aria-live={process.env.EXPO_OS === 'web' ? 'polite' : undefined}>
        {result && (
          <Notice status={result.choice === result.answer ? 'success' : 'warning'} title={verdictOf(result)}>
            {result.explanation}
          </Notice>
        )}
      </View>
      {!result && chosen !== undefined && (
        <Row>
          <Button
            compact
            label="Check answer"
            fullLabel={`Check answer ${number}`}
            onPress={() => check(chosen)}
            needsNetwork
          />
        </Row>
      )}
    </Stack>
  );
}
