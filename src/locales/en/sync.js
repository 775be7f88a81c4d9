export default {
  cutOff: {
    offline: 'You’re offline',
    unreachable: 'Can’t reach the server',
    resumes: 'Keep testing. Your work will sync by itself.',
  },
  notDownloaded: {
    title: 'Nothing downloaded yet',
    hint: 'Your organization’s records will appear after the first sync. You can test meanwhile.',
  },
  errors: {
    offline: 'You’re offline. Check the connection and try again.',
    offline_connected:
      'Can’t reach the Voltmark server. Try again in a moment.',
    timeout: 'The server took too long to answer. Try again.',
    bad_answer:
      'This network isn’t reaching Voltmark. Sign in to the Wi-Fi or use mobile data, then try again.',
    server_error: 'The server had a problem. Try again in a moment.',
    test_deleted: 'This test has been deleted.',
    asset_deleted:
      'This asset has been deleted. Restore it from Recently deleted, in Settings.',
  },
};
