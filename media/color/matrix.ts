export type Triple = [number, number, number];

/** Three rows. */
export type Matrix = [Triple, Triple, Triple];

export const tripleOf = <Value>(
  valueAt: (index: number) => Value,
): [Value, Value, Value] => [valueAt(0), valueAt(1), valueAt(2)];

export const dot = (a: Triple, b: Triple) =>
  a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const transform = (matrix: Matrix, values: Triple) =>
  tripleOf(row => dot(matrix[row], values));

export const transpose = (matrix: Matrix) =>
  tripleOf(row => tripleOf(column => matrix[column][row]));

export const multiply = (a: Matrix, b: Matrix) =>
  tripleOf(row => transform(transpose(b), a[row]));

export const invert = (matrix: Matrix) => {
  const at = (row: number, column: number) => matrix[row % 3][column % 3];
  const cofactors = tripleOf(r =>
    tripleOf(
      c =>
        at(r + 1, c + 1) * at(r + 2, c + 2) -
        at(r + 1, c + 2) * at(r + 2, c + 1),
    ),
  );
  const determinant = dot(matrix[0], cofactors[0]);
  return tripleOf(r => tripleOf(c => cofactors[c][r] / determinant));
};
