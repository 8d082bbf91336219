/**
 * Refetches the queries that show one of `resources`: those whose key starts with it, and those
 * that list it in `dependsOn`. A resource is the first part of an API path, such as 'requests'.
 */
export function invalidateResources(queryClient, resources) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey, meta }) =>
      [queryKey[0], ...(meta?.dependsOn ?? [])].some((resource) => resources.includes(resource)),
  });
}
