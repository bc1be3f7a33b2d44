/** Extra props for a Pressable. A phone needs none. */
export const pressFixes = () => null;
