const tasks = [];

/** Runs after the current test, latest first. */
export function cleanUpAfterTest(task) {
  tasks.unshift(task);
}

afterEach(async () => {
  const failures = [];
  for (const task of tasks.splice(0)) {
    await Promise.resolve()
      .then(task)
      .catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
});
