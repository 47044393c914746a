/** A permission with the status "undetermined", "granted" or "denied". The prompt shows once. */
export function createFakePermission(initialStatus = "undetermined") {
  let status = initialStatus;
  let promptAnswer = "granted";
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === "undetermined") status = promptAnswer;
      return status;
    },

    // Controls that the real adapters do not have.
    setPermission(nextStatus) {
      status = nextStatus;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
  };
}
