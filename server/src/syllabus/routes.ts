import type { ServerContext } from '../context';
import type { Router } from '../http/router';

export function addSyllabusRoutes(_router: Router, _context: ServerContext): void {}
