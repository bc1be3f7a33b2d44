/** Solves a small symmetric, positive definite system by elimination. */
export const solveLinear = (matrix, values) => {
  const size = values.length;
  const rows = matrix.map((row, i) => [...row, values[i]]);
  for (let i = 0; i < size; i++) {
    for (let j = i + 1; j < size; j++) {
      const factor = rows[j][i] / rows[i][i];
      for (let k = i; k <= size; k++) {
        rows[j][k] -= factor * rows[i][k];
      }
    }
  }
  const answer = new Array(size);
  for (let i = size - 1; i >= 0; i--) {
    let rest = rows[i][size];
    for (let j = i + 1; j < size; j++) {
      rest -= rows[i][j] * answer[j];
    }
    answer[i] = rest / rows[i][i];
  }
  return answer;
};

export const sumOfProducts = (a, b) => {
  let sum = 0;
  for (let i = 0; i < a.length; i++) {
    sum += a[i] * b[i];
  }
  return sum;
};
