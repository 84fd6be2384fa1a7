import { config } from 'zod';

// The page's content security policy forbids the `new Function` that zod would try.
config({ jitless: true });
