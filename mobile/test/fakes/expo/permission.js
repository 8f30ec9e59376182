// A system permission. `answer` is what the user will say if the dialog is shown.
export default function fakePermission({ access = "undetermined", answer = "granted" }) {
  return {
    status: access,
    answer,
    timesAsked: 0,

    async get() {
      return { status: this.status, granted: this.status === "granted", canAskAgain: this.status !== "denied" };
    },

    async request() {
      if (this.status === "undetermined") {
        this.timesAsked += 1;
        this.status = this.answer;
      }
      return this.get();
    }
  };
}
