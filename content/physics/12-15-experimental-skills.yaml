name: Experimental Skills
class: 12
examUnits: [Experimental skills]
streams: [JEE, NEET, MHTCET]
topics:
  - key: length-instruments
    name: Vernier callipers and screw gauge
    remedy: |-
      Students apply the zero error with the wrong sign, or assume a familiar least count. Work out the least count from the scales given, and write the zero error as a signed reading. Always subtract it, so that a negative error increases the result.
  - key: mechanics-and-heat
    name: Mechanics, heat and sound experiments
    remedy: |-
      Marks go on neglected corrections, such as the end correction of a tube or the heat taken by a calorimeter. Write the complete working equation first, and use a difference of two readings to remove a constant error. For the uncertainty, add the fractional errors, each multiplied by the magnitude of its power.
  - key: electricity-and-optics
    name: Electricity and optics experiments
    remedy: |-
      Students recall a shortcut, such as $G = S$ at half deflection, without its condition, or treat a scale reading as a distance. Sketch the circuit or apparatus and mark each reading on it. Take differences of microscope readings, and check that $R \gg S$ before approximating.
note: |-
  ### Reading instruments

  A reading is the main-scale value plus the coinciding division times the least count. Then **subtract the zero error with its sign**. Turn a screw gauge in one direction only, to avoid backlash.

  ### Mechanics, heat and sound

  - Time many oscillations of a pendulum to reduce the fractional error in its period.
  - In finding Young's modulus the diameter is squared, so its fractional error counts twice.
  - Two resonance lengths of a tube differ by half a wavelength, whatever the end correction.
  - In the method of mixtures, include the heat gained by the calorimeter.

  ### Electricity and optics

  - A metre bridge is most accurate when it balances near the middle.
  - At half deflection the shunt is close to the galvanometer resistance only if the series resistance is much larger.
  - A travelling microscope needs three readings: the mark, its image through the slab, and the top of the slab.
  - The graph of a prism's deviation against incidence has a single minimum.
formulas:
  - key: vernier-least-count
    name: Vernier least count
    expression: '$$\text{LC} = 1\,\text{MSD} - 1\,\text{VSD}$$'
    note: 'MSD and VSD are the lengths of one main-scale division and one vernier division.'
  - key: screw-gauge-least-count
    name: Screw gauge least count
    expression: '$$\text{LC} = \frac{\text{pitch}}{N}$$'
    note: 'The pitch is the advance in one turn and $N$ the number of circular-scale divisions.'
  - key: youngs-modulus-of-a-wire
    name: Young's modulus of a wire
    expression: '$$Y = \frac{4MgL}{\pi d^2\,l}$$'
    note: 'A load $M$ extends a wire of length $L$ and diameter $d$ by $l$, within the proportional limit.'
  - key: resonance-tube
    name: Resonance tube
    expression: '$$v = 2f(l_2 - l_1)$$'
    note: '$l_1$ and $l_2$ are the first two resonance lengths at frequency $f$. The end correction is $(l_2 - 3l_1)/2$.'
  - key: metre-bridge
    name: Metre bridge
    expression: '$$\frac RS = \frac{l}{100 - l}$$'
    note: '$l$ is the balance length in centimetres from the end next to $R$. End corrections add to the two lengths.'
  - key: half-deflection-method
    name: Half-deflection method
    expression: '$$G = \frac{RS}{R - S}$$'
    note: '$R$ is the series resistance and $S$ the shunt that halves the deflection; the cell''s resistance is neglected.'
  - key: index-by-travelling-microscope
    name: Index by travelling microscope
    expression: '$$n = \frac{r_3 - r_1}{r_3 - r_2}$$'
    note: 'Readings for the bare mark ($r_1$), the mark through the slab ($r_2$) and the top of the slab ($r_3$).'
questions:
  - key: screw-gauge-least-count
    topic: length-instruments
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The spindle of a screw gauge advances $2\,\mathrm{mm}$ in four full turns. Its circular scale has 100 divisions. The least count is
    options:
      - '$0.010\,\mathrm{mm}$'
      - '$0.050\,\mathrm{mm}$'
      - '$0.020\,\mathrm{mm}$'
      - '$0.005\,\mathrm{mm}$'
    answer: 'D'
    solution: |-
      The pitch is $2/4 = 0.5\,\mathrm{mm}$, so the least count is $0.5/100 = 0.005\,\mathrm{mm}$. Taking $2\,\mathrm{mm}$ as the pitch gives $0.020\,\mathrm{mm}$.
  - key: metre-scale-balance
    topic: mechanics-and-heat
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      An unloaded metre scale balances on a knife edge at its $49.0\,\mathrm{cm}$ mark. With the knife edge unmoved, a stone hung at the $17.0\,\mathrm{cm}$ mark is balanced by an $80\,\mathrm{g}$ mass at the $73.0\,\mathrm{cm}$ mark. Find the mass of the stone in grams.
    answer: '60'
    solution: |-
      The weight of the scale acts at the knife edge and has no moment. The arms are $32\,\mathrm{cm}$ and $24\,\mathrm{cm}$, so $32m = 80 \times 24$ and $m = 60\,\mathrm{g}$. Measure the arms from the knife edge, not from the $50\,\mathrm{cm}$ mark.
  - key: travelling-microscope-readings
    topic: electricity-and-optics
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A travelling microscope reads $3.20\,\mathrm{cm}$ when focused on a mark, $3.80\,\mathrm{cm}$ when focused on it through a slab laid over it, and $4.80\,\mathrm{cm}$ when focused on the top of the slab. The refractive index of the slab is
    options:
      - '$1.26$'
      - '$1.60$'
      - '$2.67$'
      - '$1.50$'
    answer: 'B'
    solution: |-
      The real thickness is $4.80 - 3.20 = 1.60\,\mathrm{cm}$ and the apparent thickness is $4.80 - 3.80 = 1.00\,\mathrm{cm}$, so $n = 1.60$. Dividing by the shift of $0.60\,\mathrm{cm}$ gives $2.67$.
  - key: method-of-mixtures
    topic: mechanics-and-heat
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A $200\,\mathrm{g}$ metal block at $100\,^\circ\mathrm{C}$ is dropped into $130\,\mathrm{g}$ of water at $20\,^\circ\mathrm{C}$ in a calorimeter of water equivalent $10\,\mathrm{g}$. The final temperature is $30\,^\circ\mathrm{C}$ and no heat is lost. In $\mathrm{J\,kg^{-1}\,K^{-1}}$, the specific heat capacity of water is 4200 and that of the metal is
    options:
      - '$368$'
      - '$360$'
      - '$420$'
      - '$390$'
    answer: 'C'
    solution: |-
      The water and calorimeter gain $0.140 \times 4200 \times 10 = 5880\,\mathrm{J}$. The block loses $0.2 \times s \times 70$, so $s = 420$. Leaving out the calorimeter gives 390.
  - key: vernier-with-zero-error
    topic: length-instruments
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      On a pair of vernier callipers, 10 vernier divisions equal 9 main-scale divisions of $1\,\mathrm{mm}$. With the jaws closed, the vernier zero lies just left of the main-scale zero and the 7th vernier division coincides with a mark. On a rod, the main scale reads $24\,\mathrm{mm}$ and the 5th vernier division coincides. The diameter of the rod is
    options:
      - '$23.8\,\mathrm{mm}$'
      - '$25.2\,\mathrm{mm}$'
      - '$24.8\,\mathrm{mm}$'
      - '$24.2\,\mathrm{mm}$'
    answer: 'C'
    solution: |-
      The least count is $0.1\,\mathrm{mm}$. With the jaws closed the reading is $-1 + 0.7 = -0.3\,\mathrm{mm}$. The diameter is $24.5 - (-0.3) = 24.8\,\mathrm{mm}$. Taking the zero error as $-0.7\,\mathrm{mm}$ gives $25.2\,\mathrm{mm}$.
  - key: half-deflection-resistance
    topic: electricity-and-optics
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A galvanometer is in series with a $450\,\Omega$ resistor and a cell of negligible resistance. A $75\,\Omega$ shunt across the galvanometer halves its deflection. The resistance of the galvanometer is
    options:
      - '$90\,\Omega$'
      - '$64\,\Omega$'
      - '$150\,\Omega$'
      - '$75\,\Omega$'
    answer: 'A'
    solution: |-
      Halving the galvanometer current gives $G = RS/(R - S)$, which is $450 \times 75/375 = 90\,\Omega$. The shortcut $G = S$ fails here because the shunt noticeably raises the current from the cell.
  - key: young-modulus-uncertainty
    topic: mechanics-and-heat
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In measuring Young's modulus, a student finds the wire's length as $(2.000 \pm 0.002)\,\mathrm{m}$ and its diameter as $(0.50 \pm 0.01)\,\mathrm{mm}$. The micrometer reads $(1.20 \pm 0.01)\,\mathrm{mm}$ before loading and $(2.00 \pm 0.01)\,\mathrm{mm}$ after. The load is known exactly. The maximum percentage error in the modulus is
    options:
      - '$5.4\%$'
      - '$4.1\%$'
      - '$4.6\%$'
      - '$6.6\%$'
    answer: 'D'
    solution: |-
      The extension is a difference, so its absolute errors add: $l = (0.80 \pm 0.02)\,\mathrm{mm}$, or $2.5\%$. As $Y \propto L/(d^2l)$, the total is $0.1 + 2 \times 2 + 2.5 = 6.6\%$. Counting the diameter once gives $4.6\%$.
  - key: metre-bridge-end-corrections
    topic: electricity-and-optics
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A metre bridge has end corrections at both ends. With $2\,\Omega$ in the left gap and $3\,\Omega$ in the right, it balances $40\,\mathrm{cm}$ from the left end. With the two interchanged it balances at $61\,\mathrm{cm}$. With a resistor $X$ in the left gap and $12\,\Omega$ in the right, it balances at $68\,\mathrm{cm}$. The value of $X$ is
    options:
      - '$26.3\,\Omega$'
      - '$24.0\,\Omega$'
      - '$25.5\,\Omega$'
      - '$25.1\,\Omega$'
    answer: 'B'
    solution: |-
      Let the left correction be $\alpha$ and the whole effective length be $L$, in centimetres. Then $40 + \alpha = 0.4L$ and $61 + \alpha = 0.6L$. So $L = 105$, $\alpha = 2$ and the right correction is 3.

      Hence $X/12 = (68 + 2)/(32 + 3)$ and $X = 24.0\,\Omega$. Ignoring the corrections gives $25.5\,\Omega$.
