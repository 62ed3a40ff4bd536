import { configure } from 'arktype/config';

// By default arktype compiles each validator at run time through a subclass of Function. Hermes
// supports dynamic code only in part, and a failure there would be fatal at launch.
configure({ jitless: true });
