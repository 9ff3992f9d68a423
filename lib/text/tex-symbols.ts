const SIGNS = `
  alphaα betaβ gammaγ deltaδ epsilonε varepsilonε zetaζ etaη thetaθ kappaκ lambdaλ muμ nuν xiξ piπ
  rhoρ sigmaσ tauτ phiφ varphiφ chiχ psiψ omegaω GammaΓ DeltaΔ ThetaΘ LambdaΛ PiΠ SigmaΣ PhiΦ OmegaΩ
  times× div÷ cdot· pm± mp∓ le≤ leq≤ leqslant≤ ge≥ geq≥ geqslant≥ ne≠ neq≠ lt< gt> approx≈ equiv≡
  sim∼ cong≅ propto∝ infty∞ sum∑ prod∏ int∫ oint∮ partial∂ nabla∇ sqrt√ circ∘ prime′ bullet•
  in∈ notin∉ subset⊂ subseteq⊆ cap∩ cup∪ emptyset∅ varnothing∅ forall∀ exists∃ mid| ellℓ
  to→ rightarrow→ longrightarrow→ leftarrow← Rightarrow⇒ implies⇒ Leftrightarrow⇔ iff⇔
  rightleftharpoons⇌ uparrow↑ downarrow↓ angle∠ triangle△ square□ perp⊥ parallel∥ therefore∴
  because∵ dots… ldots… cdots⋯ langle⟨ rangle⟩ lfloor⌊ rfloor⌋ lceil⌈ rceil⌉`;

/** The commands that exams use most, each with the character that stands for it in plain text. */
export const TEX_SYMBOLS: ReadonlyMap<string, string> = new Map(
  SIGNS.trim()
    .split(/\s+/)
    .map((entry) => [entry.slice(0, -1), entry.slice(-1)]),
);

/** Commands that are written out as their own name. */
export const isTexFunction = (name: string): boolean =>
  /^((arc)?(sin|cos|tan|sec|csc|cot)h?|log|ln|lg|exp|lim|max|min|det|gcd|deg)$/.test(name);
