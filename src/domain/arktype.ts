// The configuration must be evaluated before arktype itself.
import './arktype-config';

// eslint-disable-next-line no-restricted-imports -- The only module that may import arktype.
export { type } from 'arktype';
