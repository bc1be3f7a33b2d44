/** Gives a function that runs async work one piece at a time, in order. */
export const createSerialQueue = () => {
  let last = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};
