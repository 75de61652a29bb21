import { z } from 'zod';

// zod compiles its parsers with eval, which the web app's content security policy forbids.
z.config({ jitless: true });
