const tasks = [];

/** Runs after the current test, latest first. */
export function cleanUpAfterTest(task) {
  tasks.unshift(task);
}

/** Runs before a file's first test. What it starts is cleaned up only after the last. */
export function setUpOnce(setUp) {
  const kept = [];
  beforeAll(() => setUp().finally(() => kept.push(...tasks.splice(0))));
  afterAll(() => runAll(kept));
}

afterEach(() => runAll(tasks.splice(0)));

async function runAll(due) {
  const failures = [];
  for (const task of due) {
    await Promise.resolve()
      .then(task)
      .catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
