import {z} from 'zod';

// The browser app's content policy forbids the code that zod would generate.
z.config({jitless: true});
