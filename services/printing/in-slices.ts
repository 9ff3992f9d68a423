const SLICE_MS = 30;

/** `map` for slow work such as typesetting. It pauses often enough for touches to be answered. */
export async function mapInSlices<In, Out>(
  entries: readonly In[],
  work: (entry: In) => Out | Promise<Out>,
): Promise<Out[]> {
  const results: Out[] = [];
  let sliceStart = performance.now();
  for (const entry of entries) {
    if (performance.now() - sliceStart > SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = performance.now();
    }
    results.push(await work(entry));
  }
  return results;
}
