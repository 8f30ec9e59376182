export default {
  open: async (url) => window.alert(`A phone would now open ${url}`),
  openSettings: async () => window.alert("A phone would now open its settings for Fieldpace."),
  shareText: async (text) => void window.prompt("A phone would now offer to share this:", text)
};
