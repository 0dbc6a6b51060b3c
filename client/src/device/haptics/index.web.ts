export function feel(_outcome: 'done' | 'failed'): void {}
