name: Electrostatic Potential and Capacitance
class: 12
examUnits: [Electrostatics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: potential
    name: Potential and potential energy
    remedy: |-
      Students drop the signs of charges or assume that zero field means zero potential. Add potentials as signed numbers, and count each pair once for energy. The field is the negative slope of the potential, so a constant potential gives zero field.
  - key: capacitors
    name: Capacitors and dielectrics
    remedy: |-
      The main error is holding the wrong quantity fixed when a capacitor is changed. With the battery connected $V$ is fixed; with it removed $Q$ is fixed. Find the new capacitance first, then use the energy formula that contains the fixed quantity.
note: |-
  ### Potential

  - Potential is a scalar: the external work per unit charge to bring a charge slowly from infinity.
  - The field points towards lower potential and meets equipotential surfaces at right angles.
  - In equilibrium a conductor has one potential throughout, no field in its material and all its excess charge on its surface.

  ### Capacitors

  - In **series**, initially uncharged capacitors take equal charges, and the smallest has the largest voltage.
  - In **parallel**, the voltages are equal and the capacitances add.
  - When charged capacitors are joined, charge is conserved but energy is lost unless their voltages already match.

  ### Filling the gap with a dielectric

  - The capacitance becomes $K$ times as large.
  - Battery connected: $V$ and $E$ stay the same, while charge and energy are multiplied by $K$.
  - Battery removed: $Q$ stays the same, while voltage, field and energy are divided by $K$.
  - Layers parallel to the plates act in series; slabs side by side act in parallel.
formulas:
  - key: potential-of-a-point-charge
    name: Potential of a point charge
    expression: '$$V = \frac{kq}{r}$$'
    note: '$k = 1/(4\pi\varepsilon_0)$, with zero at infinity. Keep the sign of $q$.'
  - key: field-from-potential
    name: Field from potential
    expression: '$$E_x = -\frac{\partial V}{\partial x}$$'
    note: 'Each component of the field is the negative slope of $V$ in that direction.'
  - key: energy-of-two-charges
    name: Energy of two charges
    expression: '$$U = \frac{kq_1q_2}{r}$$'
    note: 'For point charges $r$ apart. For more charges, add one term per pair.'
  - key: parallel-plate-capacitor
    name: Parallel-plate capacitor
    expression: '$$C = \frac{K\varepsilon_0A}{d}$$'
    note: 'Plates of area $A$ a small distance $d$ apart, filled with a dielectric of constant $K$.'
  - key: capacitor-with-a-slab
    name: Capacitor with a slab
    expression: '$$C = \frac{\varepsilon_0A}{d - t + t/K}$$'
    note: 'The slab has thickness $t$ and covers the plates. For a metal slab, drop $t/K$.'
  - key: capacitors-in-series
    name: Capacitors in series
    expression: '$$\frac1C = \frac1{C_1} + \frac1{C_2}$$'
    note: 'Both carry the same charge. In parallel, $C = C_1 + C_2$.'
  - key: energy-of-a-capacitor
    name: Energy of a capacitor
    expression: '$$U = \tfrac12 CV^2 = \frac{Q^2}{2C}$$'
    note: '$Q = CV$ is the charge on one plate. In vacuum the energy density is $\tfrac12\varepsilon_0E^2$.'
questions:
  - key: inside-charged-sphere
    topic: potential
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      An isolated hollow metal sphere of radius $0.2\,\mathrm{m}$ is at a potential of $60\,\mathrm{V}$. The potential and the field at its centre are
    options:
      - '$60\,\mathrm{V}$ and $300\,\mathrm{V\,m^{-1}}$'
      - '$60\,\mathrm{V}$ and zero'
      - 'zero and $300\,\mathrm{V\,m^{-1}}$'
      - 'zero and zero'
    answer: 'B'
    solution: |-
      There is no field inside, so no work is done in moving a charge from the surface to the centre. The potential there is still $60\,\mathrm{V}$.
  - key: moving-negative-charge
    topic: potential
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A charge of $-3\,\mathrm{\mu C}$ is moved slowly from a point at $-20\,\mathrm{V}$ to a point at $+50\,\mathrm{V}$. The work done by the external force is
    options:
      - '$+90\,\mathrm{\mu J}$'
      - '$+210\,\mathrm{\mu J}$'
      - '$-90\,\mathrm{\mu J}$'
      - '$-210\,\mathrm{\mu J}$'
    answer: 'D'
    solution: |-
      $W = q\,\Delta V = -3 \times 70 = -210\,\mathrm{\mu J}$. A negative charge is pulled towards higher potential, so the external force holds it back. The field does $+210\,\mathrm{\mu J}$.
  - key: field-from-potential-function
    topic: potential
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      The potential in a region is $V = 3x^2 - 5y$ in SI units. Find the magnitude of the electric field, in $\mathrm{V\,m^{-1}}$, at $x = 2\,\mathrm{m}$, $y = 1\,\mathrm{m}$.
    answer: '13'
    solution: |-
      $E_x = -6x = -12\,\mathrm{V\,m^{-1}}$ and $E_y = 5\,\mathrm{V\,m^{-1}}$. The magnitude is $\sqrt{144 + 25} = 13\,\mathrm{V\,m^{-1}}$.
  - key: three-capacitor-network
    topic: capacitors
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The capacitors shown were uncharged before the battery was connected. The final charge on the $2\,\mathrm{\mu F}$ capacitor is

      ![An 18 V battery across a 6 microfarad capacitor in series with a parallel pair of 1 and 2 microfarads](../figures/physics-capacitor-network.svg)
    options:
      - '$12\,\mathrm{\mu C}$'
      - '$36\,\mathrm{\mu C}$'
      - '$18\,\mathrm{\mu C}$'
      - '$24\,\mathrm{\mu C}$'
    answer: 'D'
    solution: |-
      The pair is $3\,\mathrm{\mu F}$, and in series with $6\,\mathrm{\mu F}$ it gives $2\,\mathrm{\mu F}$. The battery supplies $36\,\mathrm{\mu C}$, so the pair has $12\,\mathrm{V}$ across it. The $2\,\mathrm{\mu F}$ capacitor holds $24\,\mathrm{\mu C}$.
  - key: slab-after-disconnection
    topic: capacitors
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      An air capacitor with parallel plates is charged and then disconnected from the battery. A slab of dielectric constant 4 is slid in to fill the gap. Which statements are correct?
    options:
      - 'The stored energy becomes four times as large'
      - 'The electric field between the plates keeps the value that it had in air'
      - 'The voltage falls to one quarter'
      - 'The bound charge on a face of the slab is $3/4$ of a plate''s charge in magnitude'
    answer: 'C, D'
    solution: |-
      The charge is fixed and the capacitance is four times as large. So the voltage, the field and the energy $Q^2/(2C)$ all fall to one quarter. The field falls because bound charge of magnitude $Q(1 - 1/K) = 3Q/4$ appears on each face.
  - key: opposite-plates-joined
    topic: capacitors
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A $2\,\mathrm{\mu F}$ capacitor at $100\,\mathrm{V}$ and a $3\,\mathrm{\mu F}$ capacitor at $50\,\mathrm{V}$ are disconnected from their supplies. The positive plate of each is then joined to the negative plate of the other. The energy lost is
    options:
      - '$1.5\,\mathrm{mJ}$'
      - '$0.25\,\mathrm{mJ}$'
      - '$13.5\,\mathrm{mJ}$'
      - '$27.0\,\mathrm{mJ}$'
    answer: 'C'
    solution: |-
      The net charge is $200 - 150 = 50\,\mathrm{\mu C}$, so the common voltage is $10\,\mathrm{V}$. The energy falls from $13.75\,\mathrm{mJ}$ to $0.25\,\mathrm{mJ}$, a loss of $13.5\,\mathrm{mJ}$. Joining like plates would lose $1.5\,\mathrm{mJ}$.
  - key: approach-to-free-charge
    topic: potential
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A proton of mass $m$ and charge $e$ is fired at speed $v$ from far away, straight at an alpha particle of mass $4m$ that is at rest but free to move. With $k = 1/(4\pi\varepsilon_0)$, their least separation is
    options:
      - '$\dfrac{5ke^2}{mv^2}$'
      - '$\dfrac{4ke^2}{mv^2}$'
      - '$\dfrac{5ke^2}{2mv^2}$'
      - '$\dfrac{20ke^2}{mv^2}$'
    answer: 'A'
    solution: |-
      At the least separation both move at $v/5$, so one fifth of the kinetic energy remains. Then $2ke^2/r = \tfrac45 \times \tfrac12 mv^2$, giving $r = 5ke^2/(mv^2)$. Holding the alpha particle fixed gives the factor 4.
  - key: three-concentric-shells
    topic: potential
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Three thin concentric metal shells have radii $R$, $2R$ and $4R$. The middle one carries a charge $Q$ and the others are neutral. The innermost and outermost shells are then joined by a fine insulated wire through a tiny hole in the middle one. With $k = 1/(4\pi\varepsilon_0)$, the electrostatic energy lost is
    options:
      - '$\dfrac{kQ^2}{12R}$'
      - '$\dfrac{5kQ^2}{24R}$'
      - '$\dfrac{kQ^2}{24R}$'
      - '$\dfrac{kQ^2}{8R}$'
    answer: 'C'
    solution: |-
      Let the inner shell gain $q$ and the outer one $-q$. Equal potentials need $q + Q/2 - q/4 = Q/4$, so $q = -Q/3$.

      The middle shell is then at $(k/R)(Q/3 + Q/12) = 5kQ/(12R)$, down from $kQ/(2R)$.

      The joined shells have no net charge and one potential, so they add nothing to $\tfrac12\sum qV$. The loss is $\tfrac12 Q \times kQ/(12R) = kQ^2/(24R)$.
