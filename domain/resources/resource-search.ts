import type { Resource } from '@/types/resource';

/** Every word of `query` must occur in the name, project, environment or branch. */
export function searchResources(resources: Resource[], query: string): Resource[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return resources;
  return resources.filter(({ name, environment, branch }) => {
    const text = [name, environment?.projectName, environment?.name, branch]
      .join(' ')
      .toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
