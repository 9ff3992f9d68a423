import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Block, Cell, ListItem } from '@/lib/text/blocks';
import { cellWidths, labelWidth, METRICS, tableScale } from '@/lib/text/measure';

import { Maths } from './Maths';
import { Run } from './Run';
import { Sideways } from './Sideways';
import { TextLine } from './TextLine';
import type { TypeStyle } from './type-style';

interface Styled {
  type: TypeStyle;
}

function List({ items, type }: Styled & { items: ListItem[] }) {
  const minWidth = labelWidth(items) * type.em;
  return (
    <View style={{ gap: METRICS.itemGap * type.em }}>
      {items.map(({ label, blocks }, index) => (
        <View key={index} style={styles.item}>
          <View style={{ minWidth }}>
            <Run type={type}>{label}</Run>
          </View>
          <View style={styles.itemBody}>
            <Blocks blocks={blocks} type={type} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Table({ rows, type: outer }: Styled & { rows: Cell[][] }) {
  const [room, setRoom] = useState(Infinity);
  const type = { ...outer, em: outer.em * tableScale(rows, room / outer.em) };
  const widths = cellWidths(rows);
  const padding = METRICS.padding * type.em;
  const cell = { borderColor: type.rule, paddingHorizontal: padding, paddingVertical: padding / 2 };
  const table = (
    <View style={styles.table}>
      {rows.map((row, y) => (
        <View key={y} style={styles.tableRow}>
          {row.map(({ blocks }, x) => (
            <View key={x} style={[styles.cell, cell, { width: (widths[y]?.[x] ?? 0) * type.em }]}>
              <Blocks blocks={blocks} type={type} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
  if (!type.fixed) return <Sideways>{table}</Sideways>;
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}>
      {table}
    </View>
  );
}

function OneBlock({ block, type }: Styled & { block: Block }) {
  const padding = METRICS.padding * type.em;
  switch (block.kind) {
    case 'paragraph':
      return (
        <View>
          {block.lines.map((line, index) => (
            <TextLine key={index} line={line} type={type} />
          ))}
        </View>
      );
    case 'choices':
      return (
        <View style={[styles.item, styles.choices, { columnGap: METRICS.choiceGap * type.em }]}>
          {block.choices.map((line, index) => (
            <TextLine key={index} line={line} type={type} />
          ))}
        </View>
      );
    case 'formula':
      return <Maths display tex={block.tex} type={type} />;
    case 'list':
      return <List items={block.items} type={type} />;
    case 'table':
      return <Table rows={block.rows} type={type} />;
    case 'box':
      return (
        <View
          style={[
            styles.box,
            { borderColor: type.rule, padding, paddingHorizontal: 1.5 * padding },
          ]}
        >
          <Blocks blocks={block.blocks} type={type} />
        </View>
      );
    case 'code':
      return (
        <Run type={type} emphasis={{ code: true }}>
          {block.text}
        </Run>
      );
    case 'rule':
      return (
        <View style={[styles.rule, { borderColor: type.rule, marginVertical: padding / 2 }]} />
      );
  }
}

export function Blocks({ blocks, type }: Styled & { blocks: readonly Block[] }) {
  return (
    <View style={[styles.blocks, { gap: METRICS.blockGap * type.em }]}>
      {blocks.map((block, index) => (
        <OneBlock key={index} block={block} type={type} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { maxWidth: '100%' },
  item: { flexDirection: 'row', alignItems: 'baseline' },
  itemBody: { flex: 1 },
  choices: { flexWrap: 'wrap' },
  box: { borderWidth: StyleSheet.hairlineWidth },
  rule: { borderTopWidth: StyleSheet.hairlineWidth },
  // Neighbouring cells overlap by their border, so that they share one line.
  table: { alignSelf: 'center', paddingTop: 1, paddingLeft: 1 },
  tableRow: { flexDirection: 'row' },
  cell: {
    borderWidth: 1,
    marginTop: -1,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
