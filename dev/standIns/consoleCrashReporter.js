export function createConsoleCrashReporter() {
  let delegateId = "";

  return {
    recordError: (error) => console.error(`crash report (delegateId=${delegateId}):`, error),
    setUserId(userId) {
      delegateId = userId;
    },
  };
}
