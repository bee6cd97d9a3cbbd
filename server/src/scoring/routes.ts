import type { ServerContext } from '../context';
import type { Router } from '../http/router';

export function addScoringRoutes(_router: Router, _context: ServerContext): void {}
