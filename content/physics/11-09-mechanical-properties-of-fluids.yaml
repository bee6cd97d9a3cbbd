name: Mechanical Properties of Fluids
class: 11
examUnits: [Properties of solids and liquids]
streams: [JEE, NEET, MHTCET]
topics:
  - key: statics
    name: Pressure and buoyancy
    remedy: |-
      Students put the density of the body into the upthrust, or mix gauge and absolute pressure. Upthrust uses the density of the fluid and the submerged volume. Equate pressures only at the same level of one connected liquid at rest.
  - key: flow
    name: Fluid flow and viscosity
    remedy: |-
      Many expect the pressure to be higher where a pipe narrows. Apply continuity first to find the speeds, then Bernoulli's equation between two points whose pressures you know or need. For terminal speed, include the upthrust and remember that $v_t \propto r^2$.
  - key: surface
    name: Surface tension
    remedy: |-
      The common slip is counting the wrong number of surfaces. A drop or an air bubble in a liquid has one, while a soap film or bubble has two. When drops merge or split, conserve volume first and only then compare areas.
note: |-
  ### Fluids at rest

  - Pressure depends on depth, not on the shape of the vessel.
  - A change of pressure reaches every part of an enclosed liquid undiminished.
  - A floating body displaces its own **weight** of fluid; a fully submerged body displaces its own **volume**.

  ### Fluids in motion

  - In steady flow along a level pipe, a narrower section has a higher speed and a lower pressure.
  - Bernoulli's equation needs steady, incompressible flow with negligible viscosity.
  - Liquid leaves a small hole at depth $h$ in an open tank at $\sqrt{2gh}$.
  - At terminal speed, weight equals upthrust plus viscous drag.
  - Heating lowers the viscosity of a liquid but raises that of a gas.

  ### Surface tension

  - Making new surface costs energy $S\,\Delta A$.
  - The pressure is higher on the concave side of a surface, so a smaller bubble has a greater excess pressure.
  - A liquid rises in a capillary if its contact angle is acute and is depressed if it is obtuse.
formulas:
  - key: pressure-at-a-depth
    name: Pressure at a depth
    expression: '$$P = P_0 + \rho gh$$'
    note: '$P_0$ is the pressure at the surface of a liquid of density $\rho$ at rest.'
  - key: upthrust
    name: Upthrust
    expression: '$$F_b = \rho_f V_s g$$'
    note: '$\rho_f$ is the density of the fluid and $V_s$ the submerged volume.'
  - key: equation-of-continuity
    name: Equation of continuity
    expression: '$$A_1v_1 = A_2v_2$$'
    note: 'For steady flow of an incompressible fluid through sections of area $A$ at speed $v$.'
  - key: bernoullis-equation
    name: Bernoulli's equation
    expression: '$$P + \tfrac12\rho v^2 + \rho gh = \text{constant}$$'
    note: 'Along a streamline in steady, incompressible, non-viscous flow; $h$ is height.'
  - key: terminal-speed
    name: Terminal speed
    expression: '$$v_t = \frac{2r^2(\rho - \sigma)g}{9\eta}$$'
    note: 'A sphere of radius $r$ and density $\rho$ in a fluid of density $\sigma$, with Stokes drag $6\pi\eta rv$.'
  - key: excess-pressure-in-a-drop
    name: Excess pressure in a drop
    expression: '$$\Delta P = \frac{2S}{r}$$'
    note: '$S$ is the surface tension. A soap bubble has two surfaces, so its excess pressure is $4S/r$.'
  - key: capillary-rise
    name: Capillary rise
    expression: '$$h = \frac{2S\cos\theta}{\rho gr}$$'
    note: '$\theta$ is the contact angle and $r$ the inner radius of a narrow tube.'
questions:
  - key: floating-block-density
    topic: statics
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A block floats in water of density $1000\,\mathrm{kg\,m^{-3}}$ with $35\%$ of its volume above the surface. Its density is
    options:
      - '$1350\,\mathrm{kg\,m^{-3}}$'
      - '$540\,\mathrm{kg\,m^{-3}}$'
      - '$350\,\mathrm{kg\,m^{-3}}$'
      - '$650\,\mathrm{kg\,m^{-3}}$'
    answer: 'D'
    solution: |-
      The submerged fraction, $0.65$, equals the ratio of the densities. So the density is $650\,\mathrm{kg\,m^{-3}}$. Using the exposed fraction gives 350.
  - key: hydraulic-jack
    topic: statics
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      The pistons of a hydraulic jack have diameters of $3\,\mathrm{cm}$ and $24\,\mathrm{cm}$ and are at the same level. What force, in newtons, on the small piston supports a load of $9600\,\mathrm{N}$ on the large one? Neglect the weights of the pistons.
    answer: '150'
    solution: |-
      The pressures are equal and the areas are in the ratio $(3/24)^2 = 1/64$. The force is $9600/64 = 150\,\mathrm{N}$.
  - key: soap-bubble-pressure
    topic: surface
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A soap bubble in air has a diameter of $12\,\mathrm{mm}$. The surface tension of the solution is $0.03\,\mathrm{N\,m^{-1}}$. The excess pressure inside is
    options:
      - '$20\,\mathrm{Pa}$'
      - '$40\,\mathrm{Pa}$'
      - '$10\,\mathrm{Pa}$'
      - '$5\,\mathrm{Pa}$'
    answer: 'A'
    solution: |-
      The bubble has two surfaces, so $\Delta P = 4S/r = 0.12/0.006 = 20\,\mathrm{Pa}$. Counting one surface, or using the diameter, gives $10\,\mathrm{Pa}$.
  - key: heavier-ball-in-oil
    topic: flow
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A small steel ball sinks through oil at a terminal speed of $2\,\mathrm{mm\,s^{-1}}$. If Stokes' law holds, a steel ball of 27 times the mass sinks through the same oil at
    options:
      - '$54\,\mathrm{mm\,s^{-1}}$'
      - '$2\,\mathrm{mm\,s^{-1}}$'
      - '$18\,\mathrm{mm\,s^{-1}}$'
      - '$6\,\mathrm{mm\,s^{-1}}$'
    answer: 'C'
    solution: |-
      The radius is three times as large and $v_t \propto r^2$, so the speed is $9 \times 2 = 18\,\mathrm{mm\,s^{-1}}$. Scaling with the mass ignores the greater drag on the larger ball.
  - key: narrowing-pipe
    topic: flow
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Water of density $1000\,\mathrm{kg\,m^{-3}}$ flows steadily through a horizontal pipe that narrows from $12\,\mathrm{cm^{2}}$ to $4\,\mathrm{cm^{2}}$. The pressure difference between the sections is $16\,\mathrm{kPa}$. Neglecting viscosity, the flow rate is
    options:
      - '$2.4\,\mathrm{L\,s^{-1}}$'
      - '$0.8\,\mathrm{L\,s^{-1}}$'
      - '$4.8\,\mathrm{L\,s^{-1}}$'
      - '$7.2\,\mathrm{L\,s^{-1}}$'
    answer: 'A'
    solution: |-
      By continuity the speeds are $v$ and $3v$. Bernoulli's equation gives $16000 = 500(9v^2 - v^2)$, so $v = 2\,\mathrm{m\,s^{-1}}$. This is the speed in the wide section, so the rate is $12 \times 10^{-4} \times 2\,\mathrm{m^{3}\,s^{-1}}$, or $2.4\,\mathrm{L\,s^{-1}}$.
  - key: short-capillary
    topic: surface
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Water, with zero contact angle, rises $8\,\mathrm{cm}$ in a long vertical capillary of radius $r$. The tube is pushed down until only $5\,\mathrm{cm}$ stands above the water outside. The water in the tube then
    options:
      - 'stops at $3\,\mathrm{cm}$, with a meniscus of radius $r$'
      - 'overflows steadily, with a meniscus of radius $r$'
      - 'reaches the top, with a meniscus of radius $0.625r$'
      - 'reaches the top, with a meniscus of radius $1.6r$'
    answer: 'D'
    solution: |-
      For a meniscus of radius $R$, $\rho gh = 2S/R$, so $hR$ is constant. Then $8r = 5R$ and $R = 1.6r$. The meniscus flattens to support the shorter column; the water never overflows.
  - key: anchor-overboard
    topic: statics
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A toy boat carrying a $2\,\mathrm{kg}$ metal block of density $8000\,\mathrm{kg\,m^{-3}}$ floats in a rectangular tank of base area $0.25\,\mathrm{m^{2}}$. The block is taken out of the boat and sinks to the bottom. With water of density $1000\,\mathrm{kg\,m^{-3}}$, the level in the tank
    options:
      - 'falls by $8\,\mathrm{mm}$'
      - 'falls by $7\,\mathrm{mm}$'
      - 'rises by $7\,\mathrm{mm}$'
      - 'rises by $1\,\mathrm{mm}$'
    answer: 'B'
    solution: |-
      In the boat, the block displaces its own mass of water, $2 \times 10^{-3}\,\mathrm{m^{3}}$. On the bottom it displaces only its volume, $0.25 \times 10^{-3}\,\mathrm{m^{3}}$. The level falls by $1.75 \times 10^{-3}/0.25\,\mathrm{m} = 7\,\mathrm{mm}$.
  - key: draining-under-oil
    topic: flow
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An open cylindrical tank holds water $1.0\,\mathrm{m}$ deep under a $1.0\,\mathrm{m}$ layer of oil of relative density $0.8$. A hole with $1/500$ of the area of the base is opened in the base. Neglecting viscosity, and with $g = 10\,\mathrm{m\,s^{-2}}$, the water drains out in about
    options:
      - '$83\,\mathrm{s}$'
      - '$100\,\mathrm{s}$'
      - '$224\,\mathrm{s}$'
      - '$300\,\mathrm{s}$'
    answer: 'B'
    solution: |-
      The oil presses like $0.8\,\mathrm{m}$ of water, so at water depth $y$ the outflow speed is $\sqrt{2g(y + 0.8)}$. The level falls at $1/500$ of this speed. Integrating from $y = 1$ to $0$,

      $$t = 500\sqrt{\frac2g}\left(\sqrt{1.8} - \sqrt{0.8}\right)$$

      This is $500(0.6 - 0.4) = 100\,\mathrm{s}$. Keeping the initial speed throughout gives $83\,\mathrm{s}$, and ignoring the oil gives $224\,\mathrm{s}$.
