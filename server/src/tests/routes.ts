import type { ServerContext } from '../context';
import type { Router } from '../http/router';

export function addTestRoutes(_router: Router, _context: ServerContext): void {}
