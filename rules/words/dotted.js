// "Truck 14 · Battery 2". Empty parts are left out.
export const dotted = parts => parts.filter(Boolean).join(' · ');
