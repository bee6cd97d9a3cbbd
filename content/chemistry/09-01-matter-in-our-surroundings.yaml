name: Matter in Our Surroundings
class: 9
examUnits: []
streams: [Foundation]
topics:
  - key: particles
    name: Particles and states of matter
    remedy: |-
      Students often think that the particles themselves swell, shrink or melt. The particles stay the same; only their spacing, speed and arrangement change. Explain each property using those three ideas and the attraction between particles.
  - key: changes-of-state
    name: Changes of state and evaporation
    remedy: |-
      It is tempting to assume that heating always raises the temperature. During melting or boiling, the heat separates particles and the temperature stays constant. Keep evaporation, which occurs at the surface below the boiling point, apart from boiling, and convert temperatures to one scale before comparing them.
note: |-
  ### Particles

  Matter is made of tiny particles that have spaces between them, move all the time and attract one another. Heating makes them move faster, so **diffusion** speeds up.

  - A **solid** has a fixed shape and volume.
  - A **liquid** has a fixed volume but takes the shape of its container.
  - A **gas** fills its container and is easily compressed.

  ### Changes of state

  Changing the temperature or pressure can change the state. While a pure substance melts or boils, its temperature stays constant: the heat absorbed is **latent heat**. In **sublimation** a solid turns directly into a gas, and **deposition** is the reverse.

  ### Evaporation

  Evaporation takes place at the surface, below the boiling point. It is faster with a larger surface, a higher temperature, more wind and lower humidity. It causes **cooling**, because the escaping particles carry energy away.
formulas:
  - key: kelvin-scale
    name: Kelvin scale
    expression: '$$T=t+273$$'
    note: '$T$ is in kelvin and $t$ in degrees Celsius; the exact offset is 273.15.'
  - key: density
    name: Density
    expression: '$$\rho=\frac mV$$'
    note: '$m$ is mass and $V$ is volume. The SI unit is $\mathrm{kg\,m^{-3}}$.'
  - key: latent-heat-of-fusion
    name: Latent heat of fusion
    expression: '$$Q=mL_f$$'
    note: 'The heat needed to melt mass $m$ at its melting point; $L_f$ is about 334 J/g for ice.'
  - key: latent-heat-of-vaporisation
    name: Latent heat of vaporisation
    expression: '$$Q=mL_v$$'
    note: 'The heat needed to boil away mass $m$ at its boiling point; $L_v$ is about 2260 J/g for water.'
  - key: units-of-volume
    name: Units of volume
    expression: '$$1\,\mathrm L=1000\,\mathrm{cm^3}$$'
    note: 'One millilitre is one cubic centimetre, and 1000 litres make one cubic metre.'
  - key: atmospheric-pressure
    name: Atmospheric pressure
    expression: '$$1\,\mathrm{atm}\approx1.01\times10^5\,\mathrm{Pa}$$'
    note: 'Normal melting and boiling points are quoted at this pressure.'
questions:
  - key: sealed-syringe
    topic: particles
    type: single
    difficulty: 1
    mode: foundation
    stem: |-
      Air in a sealed syringe can be pushed into a smaller volume because its particles
    options:
      - 'become smaller under pressure'
      - 'have large spaces between them'
      - 'stop moving when they are pushed'
      - 'attract one another very strongly'
    answer: 'B'
    solution: |-
      Compression reduces the empty space between gas particles. The particles keep their size and go on moving.
  - key: spreading-ink
    topic: particles
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A drop of ink spreads faster in hot water than in cold water because heating makes the particles
    options:
      - 'grow larger'
      - 'lose some mass'
      - 'attract more strongly'
      - 'move faster'
    answer: 'D'
    solution: |-
      At a higher temperature, particles have more kinetic energy, so they mix more quickly. Their size and mass do not change.
  - key: state-at-two-temperatures
    topic: changes-of-state
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      A substance melts at 290 K and boils at 391 K. At the same pressure, its states at $10\,^\circ\mathrm C$ and $100\,^\circ\mathrm C$ are, respectively,
    options:
      - 'solid and solid'
      - 'liquid and gas'
      - 'solid and liquid'
      - 'liquid and liquid'
    answer: 'C'
    solution: |-
      The temperatures are 283 K and 373 K. The first is below the melting point, and the second is between the melting and boiling points.
  - key: drying-towel
    topic: changes-of-state
    type: single
    difficulty: 2
    mode: foundation
    stem: |-
      At the same temperature, a wet towel dries fastest when it is
    options:
      - 'spread out in dry, moving air'
      - 'folded up in dry, moving air'
      - 'spread out in humid, moving air'
      - 'spread out in dry, still air'
    answer: 'A'
    solution: |-
      A large surface, low humidity and wind each speed up evaporation, so the towel dries fastest with all three.
  - key: partly-heated-ice
    topic: changes-of-state
    type: single
    difficulty: 3
    mode: foundation
    stem: |-
      Melting 1 g of ice needs 334 J. If 6680 J of heat is given slowly to 50 g of ice at $0\,^\circ\mathrm C$, what is left?
    options:
      - '20 g of ice and 30 g of water at $0\,^\circ\mathrm C$'
      - '30 g of ice and 20 g of water at $0\,^\circ\mathrm C$'
      - '50 g of water and no ice at $32\,^\circ\mathrm C$'
      - '50 g of water and no ice at $0\,^\circ\mathrm C$'
    answer: 'B'
    solution: |-
      The heat melts $6680/334=20$ g, leaving 30 g of ice. The temperature does not rise until all the ice has melted.
