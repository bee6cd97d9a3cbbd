name: Magnetism and Matter
class: 12
examUnits: [Magnetic effects of current and magnetism]
streams: [JEE, NEET, MHTCET]
topics:
  - key: dipoles
    name: Bar magnets and magnetic dipoles
    remedy: |-
      Students swap the sine of the torque with the cosine of the energy, or lose the minus sign in the energy. Use $\tau = mB\sin\theta$, and find work as the change in $-mB\cos\theta$. When magnets are cut, bent or combined, treat each moment as a vector from the south pole to the north pole.
  - key: materials
    name: Magnetic materials
    remedy: |-
      Susceptibility is often confused with relative permeability, and $H$ with $B$. Write $\mu_r = 1 + \chi$ and classify the material by the sign and size of $\chi$. In a long solenoid the current alone fixes $H = nI$; the core changes $M$ and $B$.
note: |-
  ### Magnets as dipoles

  - Magnetic field lines form closed loops, running from south to north **inside** a magnet.
  - No isolated pole is known, so the net magnetic flux through any closed surface is zero.
  - Cutting a magnet gives two complete magnets.
  - A uniform field exerts a torque but no net force. A moment along the field is stable; one opposite to it is unstable.
  - The far field has the same form as that of an electric dipole.

  ### Materials

  - **Diamagnetic:** $\chi$ is small and negative, and the sample moves towards weaker field. Examples are bismuth, copper and water.
  - **Paramagnetic:** $\chi$ is small and positive, and the sample moves towards stronger field. Examples are aluminium and oxygen.
  - **Ferromagnetic:** $\chi$ is very large, because domains line up. Iron, cobalt and nickel become paramagnetic when hot enough.
  - A superconductor expels the field completely, with $\chi = -1$ and $\mu_r = 0$.
formulas:
  - key: moment-of-a-coil
    name: Moment of a coil
    expression: '$$m = NIA$$'
    note: '$N$ turns of area $A$ carry a current $I$. The direction follows the right-hand rule.'
  - key: axial-field-of-a-short-magnet
    name: Axial field of a short magnet
    expression: '$$B = \frac{\mu_0}{4\pi}\frac{2m}{r^3}$$'
    note: 'Along the moment, for $r$ much larger than the magnet. The equatorial field is half as large and opposite.'
  - key: torque-on-a-magnet
    name: Torque on a magnet
    expression: '$$\tau = mB\sin\theta$$'
    note: '$\theta$ is the angle between the moment $m$ and a uniform field $B$.'
  - key: energy-of-a-magnet
    name: Energy of a magnet
    expression: '$$U = -mB\cos\theta$$'
    note: 'The zero is at $\theta = 90^\circ$. The work to turn the magnet slowly is the change in $U$.'
  - key: period-of-an-oscillating-magnet
    name: Period of an oscillating magnet
    expression: '$$T = 2\pi\sqrt{\frac{I}{mB}}$$'
    note: 'Here $I$ is the moment of inertia about the suspension. For small swings.'
  - key: magnetisation
    name: Magnetisation
    expression: '$$M = \chi H$$'
    note: '$M$ is the moment per unit volume, $H$ the magnetic intensity and $\chi$ the susceptibility of a linear material.'
  - key: field-in-a-material
    name: Field in a material
    expression: '$$B = \mu_0(H + M) = \mu_0\mu_rH$$'
    note: 'The relative permeability is $\mu_r = 1 + \chi$.'
questions:
  - key: classify-by-permeability
    topic: materials
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A material has a relative permeability of $0.99998$. It is
    options:
      - 'diamagnetic'
      - 'superconducting'
      - 'ferromagnetic'
      - 'paramagnetic'
    answer: 'A'
    solution: |-
      $\chi = \mu_r - 1 = -2 \times 10^{-5}$ is small and negative, which marks an ordinary diamagnetic material. A superconductor has $\mu_r = 0$.
  - key: short-magnet-equatorial-field
    topic: dipoles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A short bar magnet has a moment of $0.8\,\mathrm{A\,m^{2}}$. With $\mu_0/(4\pi) = 10^{-7}$ SI units, its field $20\,\mathrm{cm}$ from its centre on its equatorial line is
    options:
      - '$20\,\mathrm{\mu T}$, along the moment'
      - '$10\,\mathrm{\mu T}$, opposite to the moment'
      - '$10\,\mathrm{\mu T}$, along the moment'
      - '$20\,\mathrm{\mu T}$, opposite to the moment'
    answer: 'B'
    solution: |-
      $B = 10^{-7} \times 0.8/0.2^3 = 10^{-5}\,\mathrm{T}$. Beside a magnet the lines run from north to south, opposite to the moment. The axial field at this distance is $20\,\mathrm{\mu T}$.
  - key: moment-of-magnetised-rod
    topic: materials
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A rod of volume $5\,\mathrm{cm^{3}}$ has a susceptibility of $600$. The magnetic intensity inside it is a uniform $2000\,\mathrm{A\,m^{-1}}$. Find its magnetic moment in $\mathrm{A\,m^2}$.
    answer: '6'
    solution: |-
      $M = \chi H = 1.2 \times 10^6\,\mathrm{A\,m^{-1}}$. Multiplying by the volume, $5 \times 10^{-6}\,\mathrm{m^{3}}$, gives $6\,\mathrm{A\,m^{2}}$.
  - key: halves-at-right-angles
    topic: dipoles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A thin bar magnet of moment $m$ is cut across its length into two equal pieces, which are fixed at right angles to each other. The moment of the pair is
    options:
      - '$m$'
      - '$\sqrt2\,m$'
      - '$m/2$'
      - '$m/\sqrt2$'
    answer: 'D'
    solution: |-
      Each piece has moment $m/2$. Two perpendicular vectors of this size add to $\sqrt2 \times m/2 = m/\sqrt2$.
  - key: torque-then-work
    topic: dipoles
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A torque of $0.06\,\mathrm{N\,m}$ holds a magnet with its moment at $30^\circ$ to a uniform field. The work needed to turn it slowly from alignment with the field to $120^\circ$ is
    options:
      - '$0.06\,\mathrm{J}$'
      - '$0.18\,\mathrm{J}$'
      - '$0.09\,\mathrm{J}$'
      - '$0.24\,\mathrm{J}$'
    answer: 'B'
    solution: |-
      $mB\sin 30^\circ = 0.06$ gives $mB = 0.12\,\mathrm{J}$. The work is $mB(1 - \cos 120^\circ) = 0.18\,\mathrm{J}$. Taking the cosine as positive gives $0.06\,\mathrm{J}$.
  - key: core-in-solenoid
    topic: materials
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      A long solenoid carries a fixed current. It is then filled with a linear material of relative permeability 500. Which statements about its interior are correct?
    options:
      - 'The magnetisation is directed opposite to $H$'
      - 'The magnetisation is 501 times $H$'
      - 'The magnetic intensity $H$ is unchanged'
      - 'The field $B$ becomes 500 times as large'
    answer: 'C, D'
    solution: |-
      $H = nI$ depends only on the winding and the current, so $B = \mu_0\mu_rH$ rises by a factor 500. The magnetisation is $(\mu_r - 1)H = 499H$, along $H$.
  - key: magnets-tied-together
    topic: dipoles
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Two bar magnets are tied one on top of the other and suspended to swing in a uniform horizontal field. The period of small swings is $3\,\mathrm{s}$ with like poles together and $6\,\mathrm{s}$ when one magnet is reversed. The ratio of the larger moment to the smaller is
    options:
      - '$5 : 3$'
      - '$2 : 1$'
      - '$4 : 1$'
      - '$3 : 1$'
    answer: 'A'
    solution: |-
      The moment of inertia is the same in both cases, so $T^2$ varies inversely as the net moment. Then $(m_1 + m_2)/(m_1 - m_2) = 4$, giving $m_1 : m_2 = 5 : 3$. Forgetting to square the periods gives $3 : 1$.
  - key: floating-magnet
    topic: dipoles
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A short magnet is fixed at the bottom of a smooth vertical glass tube, with its axis vertical. A second short magnet, which cannot turn over, floats above it at a height $h$ much greater than their lengths. The period of small vertical oscillations of the upper magnet is
    options:
      - '$\pi\sqrt{2h/g}$'
      - '$2\pi\sqrt{h/(3g)}$'
      - '$2\pi\sqrt{h/g}$'
      - '$\pi\sqrt{h/g}$'
    answer: 'D'
    solution: |-
      The axial field, and so the energy of the upper dipole, varies as $1/z^3$. The repulsion is therefore $F = C/z^4$, and it equals the weight $Mg$ at $z = h$.

      The effective spring constant is $-dF/dz = 4Mg/h$. So $\omega^2 = 4g/h$ and $T = \pi\sqrt{h/g}$. Taking the force to vary like the field gives $2\pi\sqrt{h/(3g)}$.
  - key: surface-around-one-pole
    topic: dipoles
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      **Statement I:** The net magnetic flux through a closed surface that encloses only the north end of a bar magnet is zero.

      **Statement II:** Inside a bar magnet, the lines of $\vec B$ run from its north end to its south end.

      Which statements are true?
    options:
      - 'Both statements'
      - 'Only statement II'
      - 'Only statement I'
      - 'Neither statement'
    answer: 'C'
    solution: |-
      The lines of $\vec B$ form closed loops and run from south to north inside the magnet. Every line that leaves the surface through the air enters it through the magnet, so the net flux is zero.
