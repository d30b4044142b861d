import {z} from 'zod';

export const storedToolsSchema = z.object({});

export default (state = {}) => state;
