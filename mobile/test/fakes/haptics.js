export default function fakeHaptics() {
  const felt = [];
  return {
    felt,
    tick: async () => void felt.push("tick"),
    success: async () => void felt.push("success")
  };
}
