import type { Permission } from './permission';

export async function browserPermission(name: PermissionName): Promise<Permission> {
  try {
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? 'askable' : state;
  } catch {
    // Safari before 16 cannot say.
    return 'askable';
  }
}
