/** Types each value into the field of that label, passing over any that is undefined. */
export const fillIn = async (phone, values) => {
  for (const [label, value] of Object.entries(values)) {
    if (value !== undefined) {
      await phone.fill(label, value);
    }
  }
};
