/**
 * Loads a package, or a path from the project's root, once for all of a worker's files. Jest would
 * load the whole server again for each, which takes longer than most files' tests.
 *
 * An `import` of the same file is another copy, whose refusals this server would not recognise, so
 * load the real parts that you hand to `startServer` with this too.
 */
export const requireUnsandboxed = globalThis.nodeRequire;
