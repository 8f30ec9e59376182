export default function fakeLinks() {
  const links = {
    opened: [],
    shared: [],
    settingsOpened: 0,
    hasApp: true,

    async open(url) {
      if (!links.hasApp) throw new Error(`Unable to open URL: ${url}`);
      links.opened.push(url);
    },

    async openSettings() {
      links.settingsOpened += 1;
    },

    async shareText(text) {
      links.shared.push(text);
    }
  };
  return links;
}
