export * from './report';
export * from './subnet';
export * from './sweep';
