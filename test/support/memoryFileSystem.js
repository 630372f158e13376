const DIRECTORY = 'directory';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/**
 * An in-memory `FileSystem` with the behaviour of @dr.pogodin/react-native-fs on `platform`.
 * A fault set with `injectFault` affects one operation:
 * - `effect`: "none", "partial" (half of the content is written) or "complete".
 * - `outcome`: "fail" rejects that operation; "crash" also rejects all later ones.
 */
export function createMemoryFileSystem(platform = 'ios') {
  const entries = new Map([
    ['/documents', DIRECTORY],
    ['/cache', DIRECTORY],
  ]);
  const state = { operationCount: 0, fault: null, hasCrashed: false, isWriteRejected: () => false };

  function assertExistence(path, shouldExist) {
    if (entries.has(path) !== shouldExist) {
      throw new Error(`${shouldExist ? 'ENOENT' : 'EEXIST'}: ${path}`);
    }
  }

  function writeContent(path, content, isPartial) {
    assertExistence(getParentPath(path), true);
    const isRejected = state.isWriteRejected(path);
    entries.set(path, isPartial || isRejected ? content.subarray(0, content.length / 2) : content);
    if (isRejected) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  function assertTransferable(source, destination) {
    assertExistence(source, true);
    assertExistence(getParentPath(destination), true);
    if (platform === 'ios') {
      assertExistence(destination, false);
    }
  }

  const operations = {
    createDirectory([path]) {
      for (let directory = path; !entries.has(directory); directory = getParentPath(directory)) {
        entries.set(directory, DIRECTORY);
      }
    },
    listDirectory([directory]) {
      assertExistence(directory, true);
      return [...entries]
        .filter(([path]) => getParentPath(path) === directory)
        .map(([path, content]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: content.length,
        }));
    },
    readBase64([path]) {
      assertExistence(path, true);
      return entries.get(path).toString('base64');
    },
    writeBase64([path, base64], isPartial) {
      writeContent(path, Buffer.from(base64, 'base64'), isPartial);
    },
    appendBase64([path, base64], isPartial) {
      writeContent(
        path,
        Buffer.concat([entries.get(path), Buffer.from(atob(base64), 'latin1')]),
        isPartial,
      );
    },
    copyFile([source, destination], isPartial) {
      assertTransferable(source, destination);
      writeContent(destination, entries.get(source), isPartial);
    },
    moveFile([source, destination], isPartial) {
      assertTransferable(source, destination);
      if (!isPartial) {
        entries.set(destination, entries.get(source));
        entries.delete(source);
      } else if (platform === 'android') {
        // Android falls back to copying and then deleting.
        writeContent(destination, entries.get(source), true);
      }
    },
    deletePath([path], isPartial) {
      assertExistence(path, true);
      const children = [...entries.keys()].filter(other => other.startsWith(`${path}/`));
      const deletedPaths = isPartial ? children.slice(0, children.length / 2) : [...children, path];
      deletedPaths.forEach(deletedPath => entries.delete(deletedPath));
    },
  };

  async function runOperation(name, args) {
    if (state.hasCrashed) {
      throw new Error(`${name} was called after a crash`);
    }
    const operationIndex = state.operationCount++;
    if (operationIndex !== state.fault?.operationIndex) {
      return operations[name](args, false);
    }

    const { effect, outcome } = state.fault;
    state.hasCrashed = outcome === 'crash';
    if (effect !== 'none') {
      operations[name](args, effect === 'partial');
    }
    const failsSilently = name === 'deletePath' && platform === 'android' && outcome === 'fail';
    if (!failsSilently) {
      throw new Error(`ENOENT: injected fault in ${name}`);
    }
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    ...Object.fromEntries(
      Object.keys(operations).map(name => [name, (...args) => runOperation(name, args)]),
    ),

    /** Also restarts the operation count, and ends a crash. */
    injectFault: fault => Object.assign(state, { fault, operationCount: 0, hasCrashed: false }),
    /** Simulates a full disk for the paths that `isWriteRejected` accepts. */
    rejectWrites: (isWriteRejected = () => true) => Object.assign(state, { isWriteRejected }),
    getOperationCount: () => state.operationCount,
    hasCrashed: () => state.hasCrashed,
    listFilePaths: () => [...entries.keys()].filter(path => entries.get(path) !== DIRECTORY).sort(),
    getContent: path => entries.get(path),
    setContent: (path, content) => entries.set(path, Buffer.from(content)),
  };
}
