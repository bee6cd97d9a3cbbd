/** The contents of the mock disk, by path. */
export const storedFiles = new Map<string, string>();

/** Receives the URL and headers of each download. A reply without `status` stalls until cancelled. */
export const getDownloadReply = jest.fn(() => ({ status: 200, body: 'content' }));

function startDownload(path: string, url: string, headers: object) {
  const { status, body } = getDownloadReply(url, headers);
  storedFiles.set(path, body);
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (status) {
      resolve({ info: () => ({ status }), text: async () => body });
    }
  });
  return Object.assign(task, { cancel, progress: () => task });
}

function findPaths(prefix: string) {
  return [...storedFiles.keys()].filter(path => path === prefix || path.startsWith(`${prefix}/`));
}

export const blobUtilMock = {
  config: ({ path }) => ({ fetch: (_method, url, headers) => startDownload(path, url, headers) }),
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async path => findPaths(path).length > 0,
    unlink: async path => findPaths(path).forEach(match => storedFiles.delete(match)),
    async mv(source, destination) {
      storedFiles.set(destination, storedFiles.get(source));
      storedFiles.delete(source);
    },
  },
};
