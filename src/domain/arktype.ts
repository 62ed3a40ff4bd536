// The configuration must be evaluated before arktype itself.
import './arktype-config';

export { type } from 'arktype';
