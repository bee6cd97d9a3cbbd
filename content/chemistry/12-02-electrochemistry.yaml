name: Electrochemistry
class: 12
examUnits: [Redox reactions and electrochemistry]
streams: [JEE, NEET, MHTCET]
topics:
  - key: cells
    name: Cells and the Nernst equation
    remedy: |-
      Students multiply a potential when they scale a half reaction, or invert the reaction quotient. Write the balanced cell reaction first and read $n$ and $Q$ from it. Use reduction potentials for both electrodes, and add Gibbs energies when combining two half reactions into a third.
  - key: conductance
    name: Conductance of solutions
    remedy: |-
      Most wrong answers come from confusing conductivity with molar conductivity or mixing centimetres and metres. Use the factor 1000 only with conductivity in S/cm and concentration in mol/L. In Kohlrausch's law, multiply each ionic value by the number of those ions.
  - key: electrolysis
    name: Electrolysis and batteries
    remedy: |-
      Students forget that water can react at an electrode, and miscount the electrons per molecule of gas. Write the electrode reaction first: $\ce{H2}$ and $\ce{Cl2}$ need two electrons, and $\ce{O2}$ four. Convert time to seconds and charge to moles of electrons.
note: |-
  ### Galvanic cells

  Oxidation occurs at the **anode**, written on the left, and reduction at the **cathode**. A higher reduction potential means a stronger oxidant. Potential does not depend on the amount reacting; Gibbs energy does. At equilibrium $E$ is zero, though $E^\circ$ need not be.

  ### Conductance

  On dilution, conductivity falls because each unit volume has fewer ions, but molar conductivity rises. For a strong electrolyte it is linear in $\sqrt C$. For a weak one, find the limiting value from **Kohlrausch's law**.

  ### Electrolysis

  One faraday, about 96500 C, is one mole of electrons.

  - Brine gives hydrogen and chlorine and leaves $\ce{NaOH}$.
  - Aqueous $\ce{CuSO4}$ with platinum electrodes gives copper and oxygen.
  - A copper anode dissolves instead of releasing oxygen.

  ### Batteries and corrosion

  A discharging lead battery forms $\ce{PbSO4}$ on both plates and uses up acid. A mercury cell keeps a steady voltage because no dissolved ion appears in its overall reaction. Zinc protects iron by being oxidised first.
formulas:
  - key: standard-cell-potential
    name: Standard cell potential
    expression: '$$E^\circ = E^\circ_{\text{cathode}} - E^\circ_{\text{anode}}$$'
    note: 'Both terms are standard reduction potentials.'
  - key: nernst-equation
    name: Nernst equation
    expression: '$$E = E^\circ - \frac{0.059}{n}\log Q$$'
    note: 'In volts at 298 K; $n$ is the electrons transferred and $Q$ the reaction quotient.'
  - key: gibbs-energy-of-a-cell-reaction
    name: Gibbs energy of a cell reaction
    expression: '$$\Delta G = -nFE$$'
    note: '$n$ is the electrons transferred, $E$ the cell potential and $F \approx 96500$ C/mol.'
  - key: equilibrium-constant
    name: Equilibrium constant
    expression: '$$\log K = \frac{nE^\circ}{0.059}$$'
    note: 'At 298 K, with the standard cell potential $E^\circ$ in volts.'
  - key: molar-conductivity
    name: Molar conductivity
    expression: '$$\Lambda_m = \frac{1000\,\kappa}{C}$$'
    note: 'In $\,\mathrm{S\,cm^{2}\,mol^{-1}}$ for $\kappa$ in S/cm and $C$ in mol/L. Conductivity $\kappa$ is cell constant divided by resistance.'
  - key: kohlrauschs-law
    name: Kohlrausch's law
    expression: '$$\Lambda_m^\circ = \nu_+\lambda_+^\circ + \nu_-\lambda_-^\circ$$'
    note: '$\nu$ counts ions per formula unit and $\lambda^\circ$ is limiting ionic conductivity. For a weak electrolyte, $\alpha = \Lambda_m/\Lambda_m^\circ$.'
  - key: faradays-law
    name: Faraday's law
    expression: '$$m = \frac{MIt}{nF}$$'
    note: 'Mass deposited by current $I$ in $t$ seconds, for molar mass $M$ and $n$ electrons per ion.'
questions:
  - key: discharging-lead-battery
    topic: electrolysis
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which substance forms on both electrodes as a lead storage battery discharges?
    options:
      - '$\ce{PbO2}$'
      - '$\ce{PbS}$'
      - '$\ce{Pb(OH)2}$'
      - '$\ce{PbSO4}$'
    answer: 'D'
    solution: |-
      Lead is oxidised at the anode and lead dioxide is reduced at the cathode. Both give lead(II), which deposits as $\ce{PbSO4}$.
  - key: chromium-silver-cell
    topic: cells
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The standard reduction potentials of $\ce{Cr^3+/Cr}$ and $\ce{Ag+/Ag}$ are $-0.74$ V and $+0.80$ V. What is the standard potential of the galvanic cell made from them?
    options:
      - '3.14 V'
      - '1.66 V'
      - '0.06 V'
      - '1.54 V'
    answer: 'D'
    solution: |-
      Silver is the cathode, so $E^\circ = 0.80-(-0.74) = 1.54$ V. Tripling the silver half reaction does not triple its potential, so 3.14 V is wrong.
  - key: molar-conductivity-from-resistance
    topic: conductance
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A 0.040 M solution has a resistance of 250 ohm in a cell of cell constant $1.20\,\mathrm{cm^{-1}}$. Find its molar conductivity in $\,\mathrm{S\,cm^{2}\,mol^{-1}}$.
    answer: '120'
    solution: |-
      $\kappa = 1.20/250 = 4.8\times10^{-3}$ S/cm. Then $\Lambda_m = 1000\kappa/C = 120\,\mathrm{S\,cm^{2}\,mol^{-1}}$.
  - key: cells-in-series
    topic: electrolysis
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The same charge passes through aqueous $\ce{AgNO3}$ and molten $\ce{MgCl2}$. If 5.4 g of silver is deposited, what mass of magnesium forms? (Ag = 108, Mg = 24)
    options:
      - '0.60 g'
      - '0.30 g'
      - '1.20 g'
      - '2.40 g'
    answer: 'A'
    solution: |-
      0.050 mol of silver takes 0.050 mol of electrons. Magnesium needs two per atom, so 0.025 mol, or 0.60 g, forms.
  - key: hydrogen-electrode-ph
    topic: cells
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A cell has a zinc anode in 0.010 M $\ce{Zn^2+}$ and a hydrogen electrode, with gas at 1 bar, in a buffer. Its potential is 0.58 V. What is the pH of the buffer? Take $E^\circ = -0.76$ V for $\ce{Zn^2+/Zn}$ and $2.303RT/F = 0.06$ V.
    options:
      - '8'
      - '4'
      - '3'
      - '2'
    answer: 'B'
    solution: |-
      The zinc electrode is at $-0.76+0.03\log0.010 = -0.82$ V. The hydrogen electrode is therefore at $0.58-0.82 = -0.24$ V, which equals $-0.06\,\mathrm{pH}$. So the pH is 4. Ignoring the zinc concentration gives 3.
  - key: brine-electrolysis-ph
    topic: electrolysis
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      500 mL of concentrated brine is electrolysed at 0.50 A for 965 s in a cell that keeps the chlorine away from the solution. What is its final pH at 298 K, after mixing? ($F = 96500$ C/mol, $\log2 = 0.3$)
    options:
      - '12.0'
      - '12.3'
      - '11.7'
      - '2.0'
    answer: 'A'
    solution: |-
      The charge is 482.5 C, or 0.0050 mol of electrons. Reducing water gives one $\ce{OH-}$ per electron, so $[\ce{OH-}] = 0.0050/0.500 = 0.010$ M and the pH is 12.0.
  - key: solubility-from-conductivity
    topic: conductance
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A saturated solution of a salt $\ce{M2X}$ has conductivity $2.96\times10^{-5}$ S/cm, and the water used has $1.6\times10^{-6}$ S/cm. The limiting molar conductivities of $\ce{M+}$ and $\ce{X^2-}$ are 60 and $160\,\mathrm{S\,cm^{2}\,mol^{-1}}$. What is $K_{sp}$?
    options:
      - '$8.2\times10^{-12}$'
      - '$1.0\times10^{-12}$'
      - '$4.0\times10^{-12}$'
      - '$4.7\times10^{-12}$'
    answer: 'C'
    solution: |-
      The salt contributes $2.80\times10^{-5}$ S/cm, and $\Lambda_m^\circ = 2(60)+160 = 280$. So $s = 1000\kappa/\Lambda_m^\circ = 1.0\times10^{-4}$ M and $K_{sp} = 4s^3 = 4.0\times10^{-12}$. Not subtracting the water gives $4.7\times10^{-12}$.
  - key: disproportionation-constant
    topic: cells
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      For a metal M, $E^\circ$ is 1.00 V for $\ce{M^3+/M}$ and 1.24 V for $\ce{M+/M}$. What is $\log K$ for $\ce{3M+ <=> M^3+ + 2M}$? Take $2.303RT/F = 0.06$ V.
    options:
      - '8'
      - '12'
      - '18'
      - '4'
    answer: 'B'
    solution: |-
      Gibbs energies add, so for $\ce{M^3+/M+}$, $2E^\circ = 3(1.00)-1.24$ and $E^\circ = 0.88$ V. The disproportionation has $E^\circ = 1.24-0.88 = 0.36$ V and transfers two electrons. Hence $\log K = 2\times0.36/0.06 = 12$. Using three electrons with 0.36 V gives 18.
