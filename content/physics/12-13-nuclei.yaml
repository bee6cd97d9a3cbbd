name: Nuclei
class: 12
examUnits: [Atoms and nuclei]
streams: [JEE, NEET, MHTCET]
topics:
  - key: size-and-force
    name: Nuclear size and force
    remedy: |-
      Students take the radius to be proportional to the mass number, and conclude that heavy nuclei are denser. It is the volume that is proportional to $A$, so take a cube root for the radius and expect the same density for all nuclei. Keep the short-range, charge-independent nuclear force distinct from the Coulomb force.
  - key: binding-energy
    name: Mass defect and binding energy
    remedy: |-
      Rounding the masses early destroys a mass defect, and mixing atomic with nuclear masses miscounts the electrons. Keep every decimal until after the subtraction, and use the hydrogen atom's mass with atomic masses. Compare stability by binding energy per nucleon, not by the total.
  - key: reactions
    name: Fission, fusion and reaction energy
    remedy: |-
      Students subtract binding energies per nucleon without multiplying by the mass numbers, or subtract in the wrong order. The energy released is final minus initial total binding energy, but initial minus final rest energy. Use momentum conservation to share it among the products.
note: |-
  ### Size and force

  A nucleus has $Z$ protons and $A - Z$ neutrons. **Isotopes** share $Z$, **isobars** share $A$ and **isotones** share the neutron number. The volume is proportional to $A$, so all nuclei have nearly the same density, about $2.3 \times 10^{17}\,\mathrm{kg\,m^{-3}}$.

  The nuclear force acts over a few femtometres and is almost independent of charge. It becomes repulsive below about $0.8\,\mathrm{fm}$.

  ### Binding energy

  A nucleus has less mass than its separated nucleons. The difference, times $c^2$, is its binding energy. Binding energy **per nucleon** peaks at about $8.8\,\mathrm{MeV}$ near $A = 56$ and is nearly constant for $30 < A < 170$.

  ### Reactions

  - Charge, nucleon number, momentum and total energy are conserved.
  - **Fission** of a heavy nucleus and **fusion** of light nuclei both release energy, because the products are more tightly bound.
  - Fusion needs a very high temperature to overcome Coulomb repulsion.
  - When a nucleus at rest splits in two, the lighter fragment takes more of the kinetic energy.
formulas:
  - key: nuclear-radius
    name: Nuclear radius
    expression: '$$R = R_0A^{1/3}$$'
    note: '$A$ is the mass number and $R_0 \approx 1.2\,\mathrm{fm}$.'
  - key: mass-energy-conversion
    name: Mass-energy conversion
    expression: '$$1\,\mathrm{u} = 931.5\,\mathrm{MeV}/c^2$$'
    note: 'From $E = mc^2$; $1\,\mathrm{u}$ is one twelfth of the mass of a carbon-12 atom.'
  - key: mass-defect
    name: Mass defect
    expression: '$$\Delta m = Zm_p + Nm_n - M$$'
    note: '$M$ is the nuclear mass and $N = A - Z$. With an atomic mass, use the hydrogen atom''s mass for $m_p$.'
  - key: binding-energy
    name: Binding energy
    expression: '$$E_b = \Delta m\,c^2$$'
    note: 'The energy needed to separate all the nucleons. $E_b/A$ measures how tightly they are bound.'
  - key: q-value
    name: Q value
    expression: '$$Q = (m_i - m_f)c^2$$'
    note: '$m_i$ and $m_f$ are the total initial and final rest masses. Energy is released when $Q > 0$.'
  - key: alpha-particle-energy
    name: Alpha-particle energy
    expression: '$$K_\alpha \approx \frac{A - 4}{A}Q$$'
    note: 'For a parent of mass number $A$ at rest, with the daughter left in its ground state.'
questions:
  - key: nuclear-force-property
    topic: size-and-force
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The strong force between two nucleons is
    options:
      - 'long-ranged and inversely proportional to distance'
      - 'long-ranged and nearly independent of charge'
      - 'short-ranged and absent between two neutrons'
      - 'short-ranged and nearly independent of charge'
    answer: 'D'
    solution: |-
      The nuclear force falls to almost zero beyond a few femtometres, and is about the same for two protons, two neutrons, or a proton and a neutron.
  - key: radius-and-density
    topic: size-and-force
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Two nuclei have mass numbers 24 and 81. The ratios of their radii and of their densities are, respectively,
    options:
      - '$2 : 3$ and $8 : 27$'
      - '$4 : 9$ and $2 : 3$'
      - '$2 : 3$ and $1 : 1$'
      - '$8 : 27$ and $1 : 1$'
    answer: 'C'
    solution: |-
      The mass numbers are in the ratio $8 : 27$, and $R \propto A^{1/3}$ gives $2 : 3$. Mass and volume are both proportional to $A$, so the densities are equal.
  - key: lithium-binding
    topic: binding-energy
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The masses of a proton, a neutron and a $\ce{^7_3Li}$ nucleus are $1.0073\,\mathrm{u}$, $1.0087\,\mathrm{u}$ and $7.0144\,\mathrm{u}$. With $1\,\mathrm{u} = 931.5\,\mathrm{MeV}/c^2$, the binding energy per nucleon is about
    options:
      - '$39.4\,\mathrm{MeV}$'
      - '$13.1\,\mathrm{MeV}$'
      - '$9.9\,\mathrm{MeV}$'
      - '$5.6\,\mathrm{MeV}$'
    answer: 'D'
    solution: |-
      Three protons and four neutrons have mass $7.0567\,\mathrm{u}$, so $\Delta m = 0.0423\,\mathrm{u}$. The total binding energy is $39.4\,\mathrm{MeV}$, and dividing by 7 gives $5.6\,\mathrm{MeV}$ per nucleon.
  - key: reactor-mass-loss
    topic: reactions
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A reactor releases energy at a steady $450\,\mathrm{MW}$. By how many milligrams does the rest mass of its fuel fall in 2 hours? Take $c = 3 \times 10^8\,\mathrm{m\,s^{-1}}$.
    answer: '36'
    solution: |-
      In $7200\,\mathrm{s}$ it releases $3.24 \times 10^{12}\,\mathrm{J}$. Dividing by $c^2$ gives $3.6 \times 10^{-5}\,\mathrm{kg}$, which is $36\,\mathrm{mg}$.
  - key: unequal-fission-fragments
    topic: reactions
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A nucleus of mass number 230 splits into two nuclei of mass numbers 140 and 90. Their binding energies per nucleon are $7.6$, $8.3$ and $8.7\,\mathrm{MeV}$ respectively. The energy released is
    options:
      - '$207\,\mathrm{MeV}$'
      - '$9.4\,\mathrm{MeV}$'
      - '$197\,\mathrm{MeV}$'
      - '$217\,\mathrm{MeV}$'
    answer: 'C'
    solution: |-
      The products have total binding energy $1162 + 783 = 1945\,\mathrm{MeV}$, against $1748\,\mathrm{MeV}$ for the parent. The difference is $197\,\mathrm{MeV}$. Averaging $8.3$ and $8.7$ without weighting gives $207\,\mathrm{MeV}$.
  - key: neutron-removal
    topic: binding-energy
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Take the binding energies per nucleon of $\ce{^{21}Ne}$ and $\ce{^{20}Ne}$ as $7.97\,\mathrm{MeV}$ and $8.03\,\mathrm{MeV}$ respectively. The least energy that removes one neutron from $\ce{^{21}Ne}$ is
    options:
      - '$9.23\,\mathrm{MeV}$'
      - '$6.77\,\mathrm{MeV}$'
      - '$7.97\,\mathrm{MeV}$'
      - '$0.06\,\mathrm{MeV}$'
    answer: 'B'
    solution: |-
      A free neutron has no binding energy, so the energy needed is the difference of the totals: $21 \times 7.97 - 20 \times 8.03 = 6.77\,\mathrm{MeV}$. The average, $7.97\,\mathrm{MeV}$, is not the binding of the last neutron.
  - key: alpha-and-excited-daughter
    topic: reactions
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A nucleus of mass number 212, at rest, emits an alpha particle of kinetic energy $5.20\,\mathrm{MeV}$. The daughter then reaches its ground state by emitting a $0.40\,\mathrm{MeV}$ photon. Neglecting the recoil due to the photon, the total energy released is
    options:
      - '$5.70\,\mathrm{MeV}$'
      - '$5.30\,\mathrm{MeV}$'
      - '$5.50\,\mathrm{MeV}$'
      - '$5.60\,\mathrm{MeV}$'
    answer: 'A'
    solution: |-
      The daughter has the same magnitude of momentum as the alpha particle, so its kinetic energy is $5.20 \times 4/208 = 0.10\,\mathrm{MeV}$. The total is $5.20 + 0.10 + 0.40 = 5.70\,\mathrm{MeV}$. Ignoring the recoil gives $5.60\,\mathrm{MeV}$.
  - key: neutron-at-right-angles
    topic: reactions
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A deuteron of kinetic energy $4.0\,\mathrm{MeV}$ fuses with a tritium nucleus at rest, giving an alpha particle and a neutron. The binding energies of the deuteron, tritium nucleus and alpha particle are $2.2$, $8.5$ and $28.3\,\mathrm{MeV}$. The neutron leaves at right angles to the deuteron's path. Taking masses proportional to mass numbers in non-relativistic kinematics, its kinetic energy is about
    options:
      - '$15.7\,\mathrm{MeV}$'
      - '$18.9\,\mathrm{MeV}$'
      - '$14.1\,\mathrm{MeV}$'
      - '$17.3\,\mathrm{MeV}$'
    answer: 'A'
    solution: |-
      $Q = 28.3 - 10.7 = 17.6\,\mathrm{MeV}$, so $K_n + K_\alpha = 21.6\,\mathrm{MeV}$.

      Momentum conservation gives $p_\alpha^2 = p_d^2 + p_n^2$. With $p^2 = 2mK$, this is $4K_\alpha = 8 + K_n$.

      So $1.25K_n = 19.6$ and $K_n \approx 15.7\,\mathrm{MeV}$. Sharing the energy $4 : 1$, as if the total momentum were zero, gives $17.3\,\mathrm{MeV}$.
