// Why nothing syncs. A phone that has a network is not offline, even if the server is away.
export const cutOffText = (t, { connected }) =>
  t(`sync:cutOff.${connected ? 'unreachable' : 'offline'}`);
