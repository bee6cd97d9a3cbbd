name: Equilibrium
class: 11
examUnits: [Equilibrium]
streams: [JEE, NEET, MHTCET]
topics:
  - key: chemical-equilibrium
    name: Chemical equilibrium
    remedy: |-
      Students put starting amounts or pure solids into the equilibrium constant. Make a table of initial, change and equilibrium amounts, and convert to concentrations or partial pressures before substituting. Only temperature changes the value of $K$.
  - key: ionic
    name: Ionic equilibrium and buffers
    remedy: |-
      The common mistake is to choose a pH formula before finding what is left after mixing. First react any strong acid or base completely, in millimoles; then decide whether you have excess strong reagent, a buffer or only a salt. Use the total volume, and raise each ion to its coefficient in $K_{sp}$.
note: |-
  ### Chemical equilibrium

  Leave pure solids and liquids out of $K$. Reversing an equation inverts $K$; multiplying it by $n$ raises $K$ to the power $n$. If $Q < K$ the reaction moves forward. Compression favours fewer moles of gas and heating favours the endothermic direction. A catalyst, or inert gas at constant volume, shifts nothing.

  ### Finding a pH

  Neutralise first, then look at what remains.

  - **Strong acid or base:** use its concentration; include water's ions below about $10^{-6}$ M.
  - **Weak acid alone:** $[\ce{H+}] \approx \sqrt{K_aC}$, if under about 5% ionises.
  - **Weak acid with its salt:** a buffer. At half neutralisation, pH equals $\mathrm pK_a$.
  - **Salt alone:** the ion of the weak partner hydrolyses. Sodium acetate is basic and ammonium chloride acidic.

  Neutral pH is 7 only near 298 K, since $K_w$ rises with temperature.

  ### Solubility

  A precipitate forms when the ionic product, after mixing, exceeds $K_{sp}$. A common ion lowers solubility; acid raises the solubility of salts of weak acids.
formulas:
  - key: pressure-and-concentration-constants
    name: Pressure and concentration constants
    expression: '$$K_p = K_c(RT)^{\Delta n_g}$$'
    note: '$\Delta n_g$ is the change in moles of gas. With bar and mol/L, use $R = 0.0831\,\mathrm{L\,bar\,K^{-1}\,mol^{-1}}$.'
  - key: ionic-product-of-water
    name: Ionic product of water
    expression: '$$K_w = [\ce{H+}][\ce{OH-}]$$'
    note: 'Equal to $10^{-14}$ at 298 K, where pH and pOH add up to 14.'
  - key: ostwalds-dilution-law
    name: Ostwald's dilution law
    expression: '$$K_a = \frac{C\alpha^2}{1-\alpha}$$'
    note: 'For a weak monobasic acid of concentration $C$ and degree of ionisation $\alpha$. When $\alpha$ is small, $\alpha \approx \sqrt{K_a/C}$.'
  - key: conjugate-pair
    name: Conjugate pair
    expression: '$$K_aK_b = K_w$$'
    note: '$K_a$ belongs to an acid and $K_b$ to its conjugate base, in water at one temperature.'
  - key: henderson-hasselbalch-equation
    name: Henderson-Hasselbalch equation
    expression: '$$\mathrm{pH} = \mathrm pK_a + \log\frac{[\ce{A-}]}{[\ce{HA}]}$$'
    note: 'For a buffer with appreciable amounts of both a weak acid HA and its conjugate base.'
  - key: salt-of-a-weak-acid-and-strong-base
    name: Salt of a weak acid and strong base
    expression: '$$\mathrm{pH} = 7 + \tfrac12(\mathrm pK_a + \log C)$$'
    note: '$C$ is the molarity of the anion; valid at 298 K when hydrolysis is slight.'
  - key: salt-of-a-weak-base-and-strong-acid
    name: Salt of a weak base and strong acid
    expression: '$$\mathrm{pH} = 7 - \tfrac12(\mathrm pK_b + \log C)$$'
    note: '$C$ is the molarity of the cation; valid at 298 K when hydrolysis is slight.'
  - key: solubility-product
    name: Solubility product
    expression: '$$K_{sp} = x^xy^ys^{x+y}$$'
    note: 'For a salt $\mathrm A_x\mathrm B_y$ of molar solubility $s$ in pure water, with no hydrolysis.'
questions:
  - key: rewritten-equation
    topic: chemical-equilibrium
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      For $\ce{2A(g) <=> B(g) + C(g)}$, $K = 25$. What is $K$ for $\ce{1/2 B(g) + 1/2 C(g) <=> A(g)}$ at the same temperature?
    options:
      - '0.02'
      - '0.20'
      - '5.0'
      - '0.04'
    answer: 'B'
    solution: |-
      Reversing inverts the constant and halving takes its square root: $K' = 1/\sqrt{25} = 0.20$.
  - key: methanol-yield
    topic: chemical-equilibrium
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The reaction $\ce{CO(g) + 2H2(g) <=> CH3OH(g)}$ is exothermic. Which change increases the equilibrium amount of methanol without changing $K_p$?
    options:
      - 'Halving the volume at constant temperature'
      - 'Lowering the temperature at constant volume'
      - 'Adding argon at constant temperature and volume'
      - 'Adding argon at constant temperature and pressure'
    answer: 'A'
    solution: |-
      Compression favours the side with fewer moles of gas and leaves $K_p$ unchanged. Cooling also gives more methanol, but by raising $K_p$. Argon has no effect at constant volume and lowers the yield at constant pressure.
  - key: dissociation-at-new-pressure
    topic: chemical-equilibrium
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A gas $\ce{X2}$ is 20% dissociated into X atoms at an equilibrium total pressure of 27 bar. At what total pressure is it 60% dissociated at the same temperature?
    options:
      - '2 bar'
      - '9 bar'
      - '1.5 bar'
      - '3 bar'
    answer: 'A'
    solution: |-
      $K_p = 4\alpha^2P/(1-\alpha^2)$ $= 0.16\times27/0.96 = 4.5$ bar. For $\alpha = 0.6$, $4.5 = 1.44P/0.64$, so $P = 2$ bar. Neglecting $\alpha^2$ beside 1 gives 3 bar.
  - key: conjugate-base
    topic: ionic
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the conjugate base of $\ce{H2AsO4-}$?
    options:
      - '$\ce{AsO4^3-}$'
      - '$\ce{H2AsO3-}$'
      - '$\ce{H3AsO4}$'
      - '$\ce{HAsO4^2-}$'
    answer: 'D'
    solution: |-
      A conjugate base has exactly one proton fewer, so it is $\ce{HAsO4^2-}$. $\ce{H3AsO4}$ is the conjugate acid.
  - key: identify-buffer-pair
    topic: ionic
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which pair, dissolved in water in equal amounts in moles, makes a buffer?
    options:
      - '$\ce{HNO3}$ and $\ce{NaNO3}$'
      - '$\ce{HCOONa}$ and $\ce{NaOH}$'
      - '$\ce{HCOOH}$ and $\ce{HCOONa}$'
      - '$\ce{NaOH}$ and $\ce{NaCl}$'
    answer: 'C'
    solution: |-
      A buffer needs a weak acid together with its conjugate base. Formic acid and formate are such a pair; nitric acid is strong.
  - key: potassium-hydroxide-ph
    topic: ionic
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      What is the pH of 0.001 M $\ce{KOH}$ at 298 K?
    options:
      - '13'
      - '11'
      - '10'
      - '3'
    answer: 'B'
    solution: |-
      $[\ce{OH-}] = 10^{-3}$ M, so pOH is 3 and pH is $14-3 = 11$.
  - key: identify-lewis-acid
    topic: ionic
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which species acts as a Lewis acid but cannot be a proton donor?
    options:
      - '$\ce{Cl-}$'
      - '$\ce{NH3}$'
      - '$\ce{AlCl3}$'
      - '$\ce{HSO4-}$'
    answer: 'C'
    solution: |-
      Aluminium in $\ce{AlCl3}$ has an incomplete octet and accepts an electron pair. The molecule has no proton to donate.
  - key: alkaline-salt-solution
    topic: ionic
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which salt gives an aqueous solution with pH above 7 at 298 K?
    options:
      - '$\ce{KNO3}$'
      - '$\ce{CuSO4}$'
      - '$\ce{NH4Br}$'
      - '$\ce{KCN}$'
    answer: 'D'
    solution: |-
      Cyanide is the conjugate base of a weak acid and takes protons from water, releasing $\ce{OH-}$. $\ce{KNO3}$ is neutral and the other two are acidic.
  - key: weak-acid-ph
    topic: ionic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      What is the pH of a 0.25 M solution of a monobasic acid with $K_a = 4\times10^{-8}$?
    options:
      - '3.4'
      - '4.0'
      - '8.0'
      - '7.4'
    answer: 'B'
    solution: |-
      $[\ce{H+}] = \sqrt{K_aC} = \sqrt{10^{-8}} = 10^{-4}$ M, so the pH is 4.0. Using $\sqrt{K_a/C}$, which is the degree of ionisation, gives 3.4.
  - key: propanoate-buffer
    topic: ionic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A solution is 0.05 M in propanoic acid ($\mathrm pK_a = 4.87$) and 0.20 M in sodium propanoate. What is its pH? ($\log2 = 0.30$)
    options:
      - '4.27'
      - '5.17'
      - '5.47'
      - '4.87'
    answer: 'C'
    solution: |-
      $\mathrm{pH} = 4.87+\log(0.20/0.05) = 5.47$. With more salt than acid the pH must be above $\mathrm pK_a$; inverting the ratio gives 4.27.
  - key: fluoride-solubility-product
    topic: ionic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A salt $\ce{MX2}$ has a solubility of $3\times10^{-4}$ mol/L in water. Its ions do not hydrolyse. What is its solubility product?
    options:
      - '$1.08\times10^{-10}$'
      - '$2.70\times10^{-11}$'
      - '$5.40\times10^{-11}$'
      - '$9.00\times10^{-8}$'
    answer: 'A'
    solution: |-
      $K_{sp} = s(2s)^2 = 4s^3 = 1.08\times10^{-10}$. The anion concentration must be both doubled and squared.
  - key: warm-water
    topic: ionic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      At a certain temperature $K_w = 1\times10^{-13}$. Which describes an aqueous solution of pH 6.8 at that temperature?
    options:
      - 'Acidic, with pOH 6.2'
      - 'Basic, with pOH 7.2'
      - 'Basic, with pOH 6.2'
      - 'Acidic, with pOH 7.2'
    answer: 'C'
    solution: |-
      Here pH and pOH add up to 13, so pOH is 6.2. Neutral pH is 6.5, and a solution of pH 6.8 has more $\ce{OH-}$ than $\ce{H+}$.
  - key: salt-added-to-ammonia
    topic: ionic
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Solid $\ce{NH4NO3}$ is dissolved in aqueous ammonia at constant temperature. What happens to the degree of ionisation of ammonia and to the pH?
    options:
      - 'Both increase'
      - 'Ionisation decreases and pH increases'
      - 'Ionisation increases and pH decreases'
      - 'Both decrease'
    answer: 'D'
    solution: |-
      The common ion $\ce{NH4+}$ drives $\ce{NH3 + H2O <=> NH4+ + OH-}$ backwards. Less ammonia is ionised and the hydroxide concentration falls, so the pH falls too.
  - key: strong-acid-base-mixture
    topic: ionic
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      300 mL of 0.05 M $\ce{Ba(OH)2}$ is mixed with 200 mL of 0.10 M $\ce{HCl}$ at 298 K. What is the pH? ($\log2 = 0.30$)
    options:
      - '12.0'
      - '1.7'
      - '2.0'
      - '12.3'
    answer: 'D'
    solution: |-
      There are 30 mmol of $\ce{OH-}$ and 20 mmol of $\ce{H+}$. The excess is 10 mmol in 500 mL, or 0.02 M, so pOH is 1.7 and pH 12.3. Counting one hydroxide per $\ce{Ba(OH)2}$ gives pH 2.0.
  - key: read-titration-curve
    topic: ionic
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The curve shows the titration of a weak monobasic acid with $\ce{NaOH}$. What is the approximate $K_a$ of the acid?

      ![pH against volume of NaOH: the curve starts at pH 3, passes pH 5 at 10 mL, rises steeply through pH 9 at 20 mL and levels off above pH 12](../figures/chemistry-titration-curve.svg)
    options:
      - '$10^{-7}$'
      - '$10^{-5}$'
      - '$10^{-3}$'
      - '$10^{-9}$'
    answer: 'B'
    solution: |-
      The steep rise puts equivalence at 20 mL. At 10 mL half the acid is neutralised, so $\mathrm pK_a = \mathrm{pH} = 5$. The pH of about 9 at equivalence belongs to the salt and is not $\mathrm pK_a$.
  - key: partly-neutralised-ammonia
    topic: ionic
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      20 mL of 0.10 M $\ce{HCl}$ is added to 60 mL of 0.10 M ammonia ($\mathrm pK_b = 4.75$) at 298 K. Find the pH to two decimal places. ($\log2 = 0.30$)
    answer: '9.55'
    solution: |-
      The acid turns 2 of the 6 mmol of ammonia into $\ce{NH4+}$ and leaves 4 mmol. So $\mathrm{pOH} = 4.75+\log(2/4) = 4.45$ and the pH is 9.55.
  - key: solubility-with-common-ion
    topic: ionic
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A fluoride $\ce{MF2}$ has $K_{sp} = 3.2\times10^{-11}$. What is its molar solubility in 0.020 M $\ce{NaF}$? Neglect hydrolysis.
    options:
      - '$8.0\times10^{-8}$ M'
      - '$2.0\times10^{-8}$ M'
      - '$2.0\times10^{-4}$ M'
      - '$1.6\times10^{-9}$ M'
    answer: 'A'
    solution: |-
      Almost all the fluoride comes from $\ce{NaF}$, so $s = K_{sp}/(0.020)^2 = 8.0\times10^{-8}$ M. Doubling the 0.020 M, as if it came from $\ce{MF2}$, gives $2.0\times10^{-8}$ M.
  - key: equivalence-point-ph
    topic: ionic
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      25 mL of a 0.20 M weak monobasic acid ($\mathrm pK_a = 4.20$) is titrated with 0.20 M $\ce{NaOH}$ at 298 K. What is the pH at the equivalence point?
    options:
      - '7.00'
      - '8.60'
      - '9.60'
      - '8.75'
    answer: 'B'
    solution: |-
      The volume doubles, so the salt is 0.10 M. Then $\mathrm{pH} = 7+\frac12(4.20-1) = 8.60$. Ignoring the dilution gives 8.75.
  - key: two-weak-acids
    topic: ionic
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Equal volumes of 0.20 M HA ($K_a = 1\times10^{-5}$) and 0.40 M HB ($K_a = 1.5\times10^{-5}$) are mixed. What is the approximate concentration of $\ce{A-}$ in the mixture?
    options:
      - '$1.0\times10^{-3}$ M'
      - '$7.1\times10^{-4}$ M'
      - '$2.0\times10^{-3}$ M'
      - '$5.0\times10^{-4}$ M'
    answer: 'D'
    solution: |-
      After mixing, HA is 0.10 M and HB 0.20 M. Charge balance gives $[\ce{H+}]^2 = K_1C_1+K_2C_2 = 4\times10^{-6}$, so $[\ce{H+}] = 2\times10^{-3}$ M. Then $[\ce{A-}] = K_1C_1/[\ce{H+}] = 5.0\times10^{-4}$ M. Treating HA alone misses its suppression by HB.
  - key: base-needed-to-shift-buffer
    topic: ionic
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      One litre of a buffer of pH 5.00 contains a weak acid HA ($\mathrm pK_a = 5.30$) and its sodium salt at a total concentration of 0.45 M. How many millimoles of solid $\ce{NaOH}$ raise its pH to 5.90? Take $\log2 = 0.30$ and answer to the nearest ten.
    answer: '210'
    solution: |-
      At pH 5.00 the ratio of salt to acid is 1 : 2, so there are 150 mmol of salt and 300 of acid. At pH 5.90 it is 4 : 1, so there are 360 and 90. The base must convert $360-150 = 210$ mmol.
  - key: selective-precipitation
    topic: ionic
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Solid $\ce{AgNO3}$ is added slowly to a solution that is 0.10 M in $\ce{Cl-}$ and 0.010 M in $\ce{Br-}$. What percentage of the bromide is still dissolved when $\ce{AgCl}$ begins to precipitate? Take $K_{sp}$ as $2\times10^{-10}$ for $\ce{AgCl}$ and $5\times10^{-13}$ for $\ce{AgBr}$.
    options:
      - '25%'
      - '0.25%'
      - '2.5%'
      - '0.025%'
    answer: 'C'
    solution: |-
      $\ce{AgCl}$ appears when $[\ce{Ag+}] = 2\times10^{-9}$ M. Bromide is then $5\times10^{-13}/(2\times10^{-9})$ $= 2.5\times10^{-4}$ M, which is 2.5% of 0.010 M. The ratio of the solubility products, 0.25%, applies only to equal starting concentrations.
  - key: dilution-of-moderate-acid
    topic: ionic
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A 0.060 M solution of a monobasic acid has pH 2.00. To what volume must 10 mL of it be diluted to reach pH 3.00?
    options:
      - '400 mL'
      - '1200 mL'
      - '100 mL'
      - '1000 mL'
    answer: 'A'
    solution: |-
      Ionisation is not small, so $K_a = (0.01)^2/(0.060-0.01)$ $= 2\times10^{-3}$.

      At pH 3, $[\ce{HA}] = 10^{-6}/K_a = 5\times10^{-4}$ M, and the total with the ionised part is $1.5\times10^{-3}$ M. This is a 40-fold dilution, to 400 mL. The small-ionisation formula wrongly gives 1000 mL.
  - key: which-mixtures-buffer
    topic: ionic
    type: multi
    difficulty: 4
    mode: standard
    stem: |-
      Each pair is dissolved in water to make one litre. Which give a buffer containing comparable amounts of a weak acid and its conjugate base? Select all that apply.
    options:
      - '0.2 mol $\ce{CH3COONa}$ and 0.1 mol $\ce{HCl}$'
      - '0.2 mol $\ce{HCOOH}$ and 0.1 mol $\ce{Ba(OH)2}$'
      - '0.2 mol $\ce{H3PO4}$ and 0.3 mol $\ce{NaOH}$'
      - '0.2 mol $\ce{NH3}$ and 0.1 mol $\ce{H2SO4}$'
    answer: 'A, C'
    solution: |-
      Acetate with half as much $\ce{HCl}$ leaves 0.1 mol each of acid and salt. Phosphoric acid with 0.3 mol of base gives 0.1 mol each of $\ce{H2PO4-}$ and $\ce{HPO4^2-}$. Sulphuric acid supplies two protons and barium hydroxide two hydroxide ions, so those mixtures leave only a salt.
  - key: prevent-hydroxide-precipitate
    topic: ionic
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      One litre of solution is to contain 0.12 mol of $\ce{Mg^2+}$ and 0.20 mol of free ammonia. What is the least mass of $\ce{(NH4)2SO4}$ (132 g/mol) that must be present to prevent $\ce{Mg(OH)2}$ from precipitating? Take $K_{sp} = 1.2\times10^{-11}$ and $K_b = 2\times10^{-5}$.
    options:
      - '13.2 g'
      - '26.4 g'
      - '52.8 g'
      - '6.6 g'
    answer: 'B'
    solution: |-
      The hydroxide concentration may not exceed $\sqrt{K_{sp}/0.12} = 10^{-5}$ M. So $[\ce{NH4+}] \ge K_b\times0.20/10^{-5} = 0.40$ M. Each formula unit gives two ammonium ions, so 0.20 mol, or 26.4 g, is needed.
  - key: solubility-in-acid-buffer
    topic: ionic
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A salt $\ce{MA2}$ has $K_{sp} = 4\times10^{-16}$, and the acid HA has $K_a = 1\times10^{-7}$. What is the approximate molar solubility of the salt in a buffer held at pH 4.0? The cation does not hydrolyse.
    options:
      - '$4.6\times10^{-6}$ M'
      - '$4.6\times10^{-5}$ M'
      - '$4.6\times10^{-4}$ M'
      - '$7.4\times10^{-4}$ M'
    answer: 'C'
    solution: |-
      The fraction of the dissolved anion left as $\ce{A-}$ is $K_a/(K_a+[\ce{H+}]) \approx 10^{-3}$. So $K_{sp} = s(2s\times10^{-3})^2$, giving $s^3 = 10^{-10}$ and $s = 4.6\times10^{-4}$ M. Not squaring the fraction gives $4.6\times10^{-5}$ M.
  - key: phosphate-mixture
    topic: ionic
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      40 mL of 0.10 M $\ce{H3PO4}$ is mixed with 50 mL of 0.10 M $\ce{Na3PO4}$. What is the pH? The successive $\mathrm pK_a$ values of phosphoric acid are 2.1, 7.2 and 12.3, and $\log2 = 0.3$.
    options:
      - '6.9'
      - '7.3'
      - '9.8'
      - '7.5'
    answer: 'D'
    solution: |-
      There are 9 mmol of phosphate sharing 12 mmol of acidic protons, between one and two each. With $x$ mmol of $\ce{H2PO4-}$ and $y$ of $\ce{HPO4^2-}$, $x+y = 9$ and $2x+y = 12$, so $x = 3$ and $y = 6$. Hence $\mathrm{pH} = 7.2+\log2 = 7.5$. Using the starting ratio 5 : 4 gives 7.3.
  - key: silver-halide-in-ammonia
    topic: ionic
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      What is the least total amount of ammonia needed to dissolve 0.050 mol of $\ce{AgCl}$ in one litre of solution? Take $K_{sp} = 1.6\times10^{-10}$ and the formation constant of $\ce{[Ag(NH3)2]+}$ as $1.0\times10^{7}$. Neglect the protonation of ammonia.
    options:
      - '1.35 mol'
      - '1.25 mol'
      - '1.30 mol'
      - '0.10 mol'
    answer: 'A'
    solution: |-
      Dissolving $\ce{AgCl}$ as the complex has $K = K_{sp}K_f = 1.6\times10^{-3}$. The complex and chloride are both 0.050 M, so $0.050/[\ce{NH3}] = \sqrt K = 0.040$ and free ammonia is 1.25 M. Another $2\times0.050$ mol is bound in the complex, making 1.35 mol.
  - key: two-point-titration
    topic: ionic
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      20 mL of a weak monobasic acid is titrated with 0.10 M $\ce{NaOH}$ at 298 K. The pH is 4.70 after 10 mL of base and 5.30 after a total of 20 mL. What is the pH at the equivalence point? ($\log2 = 0.30$, $\log3 = 0.48$)
    options:
      - '8.74'
      - '9.09'
      - '9.00'
      - '8.89'
    answer: 'D'
    solution: |-
      Let equivalence need $V$ mL. The salt-to-acid ratio grows by $10^{0.60} = 4$, so $\frac{20}{V-20} = \frac{4\times10}{V-10}$ and $V = 30$. The first ratio is then $\frac12$, so $\mathrm pK_a = 5.00$.

      At equivalence 3.0 mmol of salt is in 50 mL, or 0.060 M. So $\mathrm{pH} = 7+\frac12(5.00-1.22) = 8.89$. Ignoring the added volume gives 9.09.
