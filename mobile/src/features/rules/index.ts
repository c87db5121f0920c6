export * from './ConditionRow';
export * from './conditions';
export * from './defaults';
export * from './exits';
export * from './filters';
export * from './indicators';
export * from './sentences';
