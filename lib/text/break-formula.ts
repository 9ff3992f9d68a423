const SHORTEST_TO_BREAK = 32;
const SHORTEST_PART = 8;

const OPENS = /^(?:[{([]|\\(?:left|begin|\{))$/;
const CLOSES = /^(?:[})\]]|\\(?:right|end|\}))$/;
const RELATION = /^(?:[=<>]|\\(?:[lg]eq?|[lg]eqslant|approx|equiv|Rightarrow|rightarrow))$/;
/** These act on all that follows them, so a part would look different by itself. */
const FAR_REACHING = /\\(?:over|choose|not|[a-z]+style|color|rm|bf|it)(?![a-zA-Z])/;

/**
 * Cuts a long inline formula after its outermost relations, where TeX itself would wrap it.
 * MathJax draws a formula as one box, which would leave the line before it half empty.
 */
export function breakFormula(tex: string): string[] {
  if (tex.length < SHORTEST_TO_BREAK || FAR_REACHING.test(tex)) return [tex];
  const parts: string[] = [];
  let [depth, done] = [0, 0];
  for (const { 0: token, index } of tex.matchAll(/\\[a-zA-Z]+|\\?[\s\S]/g)) {
    if (OPENS.test(token)) depth++;
    if (CLOSES.test(token) && --depth < 0) return [tex];
    const end = index + token.length;
    const leavesScrap = Math.min(end - done, tex.length - end) < SHORTEST_PART;
    if (depth > 0 || leavesScrap || !RELATION.test(token)) continue;
    // The empty group keeps the space that follows a relation.
    parts.push(`${tex.slice(done, end)}{}`);
    done = end;
  }
  return depth === 0 ? [...parts, tex.slice(done)] : [tex];
}
