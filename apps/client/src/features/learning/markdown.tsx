import { type Block, parseMarkdown, type Span } from '@finlit/shared/learning/markdown';
import { type ComponentProps, createElement, Fragment, type ReactNode, useMemo } from 'react';
import { Linking, Text as NativeText, Platform, type TextStyle, View } from 'react-native';
import { Row, Stack } from '#/ui/layout';
import { Text } from '#/ui/text';
import { radius, space, useColors } from '#/ui/theme';
import { LessonTool } from './lesson-tool';

const monospace = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Parsed text has no ids and is redrawn whole, so its parts are known by their position. */
function inOrder(parts: ReactNode[]): ReactNode {
  return createElement(Fragment, null, ...parts);
}

function linkProps(href: string): object {
  if (process.env.EXPO_OS === 'web')
    return { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return { role: 'link', onPress: () => void Linking.openURL(href) };
}

function Line({ spans, ...props }: { spans: Span[] } & ComponentProps<typeof Text>): ReactNode {
  const colors = useColors();
  const styleOf = ({ bold, italic, struck, code, href }: Span): TextStyle => ({
    ...(bold && { fontWeight: '800' }),
    ...(italic && { fontStyle: 'italic' }),
    ...(struck && { textDecorationLine: 'line-through' }),
    ...(code && { fontFamily: monospace, backgroundColor: colors.wash }),
    ...(href && { color: colors.primary, textDecorationLine: 'underline' }),
  });
  return (
    <Text {...props}>
      {inOrder(
        spans.map((span) =>
          createElement(
            NativeText,
            { style: styleOf(span), ...(span.href && linkProps(span.href)) },
            span.text,
          ),
        ),
      )}
    </Text>
  );
}

function TableRow({ cells, isHeader }: { cells: Span[][]; isHeader?: boolean }): ReactNode {
  const colors = useColors();
  const toCell = (spans: Span[]): ReactNode => (
    <View role={isHeader ? 'columnheader' : 'cell'} style={{ flex: 1, minWidth: 0 }}>
      <Line spans={spans} variant={isHeader ? 'label' : 'small'} tabular />
    </View>
  );
  return (
    <Row
      role="row"
      gap="md"
      align="flex-start"
      style={{
        paddingVertical: space.sm,
        borderBottomWidth: isHeader ? 2 : 1,
        borderColor: isHeader ? colors.ink : colors.rule,
      }}
    >
      {inOrder(cells.map(toCell))}
    </Row>
  );
}

function List({ start, items }: Extract<Block, { kind: 'list' }>): ReactNode {
  const toItem = (blocks: Block[], index: number): ReactNode => (
    <Row role="listitem" align="flex-start">
      <Text
        color="primary"
        tabular
        style={{ minWidth: space.lg + space.xs, flexShrink: 0, fontWeight: '800', lineHeight: 26 }}
      >
        {start === null ? '•' : `${start + index}.`}
      </Text>
      <Stack gap="sm" grow>
        <Blocks blocks={blocks} />
      </Stack>
    </Row>
  );
  return (
    <Stack role="list" gap="sm">
      {inOrder(items.map(toItem))}
    </Stack>
  );
}

function Blocks({ blocks }: { blocks: Block[] }): ReactNode {
  const colors = useColors();
  const panel = { padding: space.lg, borderRadius: radius.control, backgroundColor: colors.wash };
  const toRow = (cells: Span[][]): ReactNode => <TableRow cells={cells} />;

  function draw(block: Block): ReactNode {
    switch (block.kind) {
      case 'paragraph':
        return <Line spans={block.spans} style={{ lineHeight: 26 }} />;
      case 'heading':
        return (
          <Line
            spans={block.spans}
            variant={block.minor ? 'heading' : 'lead'}
            level={block.minor ? 3 : 2}
            style={{ marginTop: space.md }}
          />
        );
      case 'list':
        return <List {...block} />;
      case 'quote':
        return (
          <Stack style={[panel, { backgroundColor: colors.infoWash }]}>
            <Blocks blocks={block.blocks} />
          </Stack>
        );
      case 'table':
        return (
          <View role="table">
            <TableRow cells={block.header} isHeader />
            {inOrder(block.rows.map(toRow))}
          </View>
        );
      case 'code':
        return (
          <Text variant="small" style={[panel, { fontFamily: monospace }]}>
            {block.text}
          </Text>
        );
      case 'rule':
        return <View style={{ height: 1, backgroundColor: colors.rule }} />;
      case 'tool':
        return <LessonTool id={block.id} />;
    }
  }
  return inOrder(blocks.map(draw));
}

export function Markdown({ source }: { source: string }): ReactNode {
  const blocks = useMemo(() => parseMarkdown(source), [source]);
  return (
    <Stack gap="lg">
      <Blocks blocks={blocks} />
    </Stack>
  );
}
