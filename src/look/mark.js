// Voltmark's battery, back to front. `color` names a role; a part with a `lineWidth` is a line.
export const MARK = {
  width: 170,
  height: 132,
  parts: [
    {
      color: 'ink',
      path: 'M24 20V6a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v14z',
    },
    {
      color: 'terminal',
      path: 'M118 20V6a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v14z',
    },
    {
      color: 'brand',
      path: 'M0 40h170v74a18 18 0 0 1-18 18H18a18 18 0 0 1-18-18z',
    },
    {
      color: 'brand-deep',
      path: 'M0 42v-8a18 18 0 0 1 18-18h134a18 18 0 0 1 18 18v8z',
    },
    {
      color: 'white',
      path: 'M26 88h30l20 22 34-44h34',
      lineWidth: 10,
    },
  ],
};
