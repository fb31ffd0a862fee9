import { z } from 'zod';

// The content security policy forbids `eval`, which zod tries when the first schema is created.
z.config({ jitless: true });
