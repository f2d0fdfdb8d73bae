import {sum} from '@stridekin/core/numbers';
import {INK, inset, type Paper, type TextStyle} from './Paper';

const ROW_HEIGHT = 17;

export interface Column<Row> {
  name: string;
  /** Its width, in proportion to the others'. */
  share: number;
  align?: TextStyle['align'];
  cell(row: Row): string;
}

/** The column names are repeated on each page. */
export function drawTable<Row>(
  paper: Paper,
  title: string,
  rows: Row[],
  columns: Column<NoInfer<Row>>[],
): void {
  const shares = sum(columns.map(column => column.share));

  function drawRow(
    textOf: (column: Column<Row>) => string,
    ground: string,
    style?: TextStyle,
  ) {
    const strip = paper.take(ROW_HEIGHT);
    paper.fill(strip, ground);
    let {x} = strip;
    for (const column of columns) {
      const width = (strip.width * column.share) / shares;
      const cell = inset({...strip, x, width}, 4, 2.5);
      paper.write(textOf(column), cell, {
        ...style,
        size: 8.5,
        align: column.align,
      });
      x += width;
    }
  }

  paper.heading(title, 3 * ROW_HEIGHT);
  rows.forEach((row, index) => {
    if (index === 0 || paper.makeRoom(ROW_HEIGHT)) {
      drawRow(column => column.name, INK.navy, {bold: true, color: INK.white});
    }
    drawRow(column => column.cell(row), index % 2 ? INK.row : INK.white);
  });
}
