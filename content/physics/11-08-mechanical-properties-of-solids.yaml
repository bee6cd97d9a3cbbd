name: Mechanical Properties of Solids
class: 11
examUnits: [Properties of solids and liquids]
streams: [JEE, NEET, MHTCET]
topics:
  - key: young
    name: Stress, strain and Young's modulus
    remedy: |-
      Students treat Young's modulus as if it changed with the size of the wire, or forget that area goes as the square of the diameter. Keep $Y$ fixed for the material and compare wires through $\Delta L = FL/(AY)$. Convert square millimetres with $10^{-6}$, and use the tension at the section as $F$.
  - key: moduli
    name: Bulk modulus, shear and elastic energy
    remedy: |-
      Stored energy is often written as load times extension, which is twice too large. The force grows from zero, so use $\tfrac12 F\Delta L$. For shear, take the area parallel to the force and divide the sideways shift by the height.
note: |-
  ### Stress and strain

  - Stress is restoring force per unit area. Strain is a fractional change and has no unit.
  - A modulus is stress over strain. It belongs to the **material**, not to the size of the sample.
  - Young's modulus describes a change of length, the shear modulus a change of shape and the bulk modulus a change of volume. Fluids at rest have only a bulk modulus.

  ### The stress-strain curve

  - Hooke's law holds on the first, straight part. A steeper line means a stiffer material.
  - Beyond the yield point, unloading leaves a permanent set.
  - A **ductile** material stretches a long way before fracture; a **brittle** one breaks soon after its elastic limit.

  ### Wires as springs

  - A wire has spring constant $YA/L$.
  - Wires joined end to end carry the same tension, and their extensions add.
  - The breaking load depends on the area of a wire, not on its length.
formulas:
  - key: youngs-modulus
    name: Young's modulus
    expression: '$$Y = \frac{FL}{A\,\Delta L}$$'
    note: 'Tension $F$ extends a wire of length $L$ and area $A$ by $\Delta L$, within the proportional limit.'
  - key: bulk-modulus
    name: Bulk modulus
    expression: '$$B = -\frac{\Delta P}{\Delta V/V}$$'
    note: '$\Delta P$ is a uniform rise of pressure. Compressibility is $1/B$.'
  - key: shear-modulus
    name: Shear modulus
    expression: '$$G = \frac{F/A}{\Delta x/L}$$'
    note: '$F$ acts along a face of area $A$ and shifts it by $\Delta x$ relative to a fixed face $L$ away.'
  - key: poissons-ratio
    name: Poisson's ratio
    expression: '$$\sigma = -\frac{\Delta d/d}{\Delta L/L}$$'
    note: 'Lateral strain over longitudinal strain for a stretched wire of diameter $d$.'
  - key: elastic-energy-density
    name: Elastic energy density
    expression: '$$u = \tfrac12 \times \text{stress} \times \text{strain}$$'
    note: 'Energy per unit volume while Hooke''s law holds. The whole wire stores $\tfrac12 F\Delta L$.'
  - key: extension-under-own-weight
    name: Extension under own weight
    expression: '$$\Delta L = \frac{\rho gL^2}{2Y}$$'
    note: 'For a uniform wire of density $\rho$ hanging from one end.'
questions:
  - key: modulus-of-cut-wire
    topic: young
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A copper wire has Young's modulus $Y$. It is cut into three equal lengths. The Young's modulus of each piece is
    options:
      - '$9Y$'
      - '$Y$'
      - '$Y/3$'
      - '$3Y$'
    answer: 'B'
    solution: |-
      Young's modulus is a property of the material, so it is unchanged. It is the spring constant $YA/L$ that becomes three times as large.
  - key: steel-wire-extension
    topic: young
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A steel wire of length $3\,\mathrm{m}$ and cross-section $0.5\,\mathrm{mm^{2}}$ carries a tension of $80\,\mathrm{N}$. With $Y = 2 \times 10^{11}\,\mathrm{Pa}$, find its extension in millimetres, to one decimal place.
    answer: '2.4'
    solution: |-
      $AY = 0.5 \times 10^{-6} \times 2 \times 10^{11} = 10^5\,\mathrm{N}$. So $\Delta L = FL/(AY) = 2.4\,\mathrm{mm}$.
  - key: two-materials-graph
    topic: young
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The graph shows stress against strain for materials P and Q. Wires of P and Q have equal lengths and areas and carry equal small loads. The ratio of the extension of P to that of Q is

      ![Two straight stress-strain lines from the origin: P reaches 200 MPa at strain 0.001, and Q reaches 100 MPa at strain 0.002](../figures/physics-stress-strain.svg)
    options:
      - '$1 : 2$'
      - '$4 : 1$'
      - '$1 : 4$'
      - '$1 : 1$'
    answer: 'C'
    solution: |-
      The slopes give $Y_P = 200\,\mathrm{GPa}$ and $Y_Q = 50\,\mathrm{GPa}$. At equal stress the extension varies as $1/Y$, so the ratio is $1 : 4$. The end points of the two lines are at different stresses and cannot be compared directly.
  - key: oil-under-pressure
    topic: moduli
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The pressure on $4\,\mathrm{L}$ of hydraulic oil is raised by $6\,\mathrm{MPa}$. Its bulk modulus is $1.5\,\mathrm{GPa}$. Its volume decreases by
    options:
      - '$16\,\mathrm{mL}$'
      - '$1.6\,\mathrm{mL}$'
      - '$48\,\mathrm{mL}$'
      - '$4\,\mathrm{mL}$'
    answer: 'A'
    solution: |-
      The fractional decrease is $\Delta P/B = 4 \times 10^{-3}$. Of $4000\,\mathrm{mL}$, this is $16\,\mathrm{mL}$.
  - key: rubber-pad-shear
    topic: moduli
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A rubber pad is $20\,\mathrm{cm}$ long, $10\,\mathrm{cm}$ wide and $4\,\mathrm{cm}$ thick. One of its largest faces is fixed, and a tangential force of $500\,\mathrm{N}$ acts on the opposite face. With a shear modulus of $1.0\,\mathrm{MPa}$, this face moves by
    options:
      - '$2.5\,\mathrm{mm}$'
      - '$1.0\,\mathrm{mm}$'
      - '$25\,\mathrm{mm}$'
      - '$5.0\,\mathrm{mm}$'
    answer: 'B'
    solution: |-
      The shear stress is $500/0.02 = 2.5 \times 10^4\,\mathrm{Pa}$, so the strain is $0.025$. The shift is strain times thickness, $0.025 \times 40 = 1.0\,\mathrm{mm}$. Using the length instead gives $5.0\,\mathrm{mm}$.
  - key: energy-in-joined-wires
    topic: moduli
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Two light wires of the same metal are joined end to end and stretched. The first has twice the length and half the diameter of the second. The ratio of the elastic energy in the first to that in the second is
    options:
      - '$8 : 1$'
      - '$1 : 2$'
      - '$4 : 1$'
      - '$16 : 1$'
    answer: 'A'
    solution: |-
      They carry the same tension, and $U = F^2L/(2AY) \propto L/d^2$. The ratio is $2 \times 4 = 8$. The ratio $16 : 1$ is that of energy per unit volume.
  - key: hinged-bar-on-two-wires
    topic: young
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A light rigid bar $1.2\,\mathrm{m}$ long is smoothly hinged at one end. It is held horizontal by two identical vertical wires, just taut, attached $0.4\,\mathrm{m}$ and $1.2\,\mathrm{m}$ from the hinge. Each wire has length $2\,\mathrm{m}$, area $1\,\mathrm{mm^{2}}$ and $Y = 200\,\mathrm{GPa}$. With a $200\,\mathrm{N}$ load hanging at rest from the far end, that end is lower by
    options:
      - '$1.5\,\mathrm{mm}$'
      - '$2.0\,\mathrm{mm}$'
      - '$1.8\,\mathrm{mm}$'
      - '$0.6\,\mathrm{mm}$'
    answer: 'C'
    solution: |-
      The bar stays straight, so the extensions, and hence the tensions, are as $1 : 3$. Moments about the hinge give $0.4T + 1.2(3T) = 240$, so $T = 60\,\mathrm{N}$.

      The outer wire carries $180\,\mathrm{N}$ and extends by $FL/(AY) = 1.8\,\mathrm{mm}$. Assuming equal tensions gives $1.5\,\mathrm{mm}$.
  - key: energy-in-spinning-rod
    topic: moduli
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A thin uniform rod has mass $m$, length $L$, cross-section $A$ and Young's modulus $Y$. It rotates at a constant angular speed $\omega$ on a smooth table about a vertical axis through one end. For small strains, it stores elastic energy
    options:
      - '$\dfrac{m^2\omega^4L^3}{8AY}$'
      - '$\dfrac{m^2\omega^4L^3}{18AY}$'
      - '$\dfrac{m^2\omega^4L^3}{12AY}$'
      - '$\dfrac{m^2\omega^4L^3}{15AY}$'
    answer: 'D'
    solution: |-
      The tension at distance $x$ supplies the centripetal force for the part beyond it: $T = T_0(1 - x^2/L^2)$, with $T_0 = m\omega^2L/2$.

      An element stores $T^2dx/(2AY)$. Integrating from $0$ to $L$,

      $$U = \frac{T_0^2L}{2AY} \times \frac{8}{15} = \frac{m^2\omega^4L^3}{15AY}$$

      Using $T_0$ along the whole rod puts 8 in the denominator.
