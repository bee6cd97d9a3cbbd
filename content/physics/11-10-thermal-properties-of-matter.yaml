name: Thermal Properties of Matter
class: 11
examUnits: [Properties of solids and liquids]
streams: [JEE, NEET, MHTCET]
topics:
  - key: expansion
    name: Temperature and thermal expansion
    remedy: |-
      Students expect a hole to shrink on heating, and use $\alpha$ for an area or a volume. Picture expansion as an enlargement of every length, holes included, and use $2\alpha$ for area and $3\alpha$ for volume. For a liquid in a vessel, subtract the expansion of the vessel.
  - key: calorimetry
    name: Calorimetry and change of state
    remedy: |-
      The usual error is to assume that all the ice melts or all the steam condenses. First compare the heat available with the heat needed for the whole change of state. If it falls short, the mixture stays at the melting or boiling point.
  - key: transfer
    name: Heat transfer
    remedy: |-
      Students add conductivities for rods in series and put Celsius temperatures into radiation laws. Convert each rod to a thermal resistance $L/(KA)$ and combine them like resistors. Always use kelvin in Stefan's and Wien's laws.
note: |-
  ### Expansion

  - Every length of a heated solid, including the width of a hole, grows by the same fraction.
  - For an isotropic solid, the coefficients of length, area and volume are as $1 : 2 : 3$.
  - Water is densest near $4\,\mathrm{{}^\circ C}$, which is why lakes freeze from the top.

  ### Calorimetry

  - In an insulated mixture, heat lost equals heat gained.
  - Temperature stays **constant** during a change of state. Check whether the change is complete before solving for a final temperature.
  - The latent heats of water are about $80\,\mathrm{cal\,g^{-1}}$ for melting and $540\,\mathrm{cal\,g^{-1}}$ for boiling.

  ### Heat transfer

  - In steady conduction, rods in series carry the same heat current and their thermal resistances add.
  - Convection needs a moving fluid; radiation needs no medium.
  - A hotter body radiates more, with its peak at a **shorter** wavelength.
  - For a small temperature difference, the excess over the surroundings falls by equal factors in equal times.
formulas:
  - key: linear-expansion
    name: Linear expansion
    expression: '$$\Delta L = \alpha L\,\Delta T$$'
    note: '$\alpha$ is the coefficient of linear expansion. For the volume of an isotropic solid use $\gamma = 3\alpha$.'
  - key: heat-and-temperature-change
    name: Heat and temperature change
    expression: '$$Q = ms\,\Delta T$$'
    note: '$s$ is the specific heat capacity. Holds when there is no change of state.'
  - key: latent-heat
    name: Latent heat
    expression: '$$Q = mL$$'
    note: 'Heat to change the state of mass $m$ at constant temperature; $L$ is the latent heat.'
  - key: steady-conduction
    name: Steady conduction
    expression: '$$H = \frac{KA\,\Delta T}{L}$$'
    note: 'Heat current through a lagged rod of conductivity $K$, area $A$ and length $L$.'
  - key: stefan-boltzmann-law
    name: Stefan-Boltzmann law
    expression: '$$P = e\sigma A(T^4 - T_s^4)$$'
    note: 'Net power radiated at emissivity $e$ into surroundings at $T_s$, in kelvin. $\sigma = 5.67 \times 10^{-8}\,\mathrm{W\,m^{-2}\,K^{-4}}$.'
  - key: wiens-displacement-law
    name: Wien's displacement law
    expression: '$$\lambda_m T = b$$'
    note: '$\lambda_m$ is the peak wavelength of a black body and $b = 2.9 \times 10^{-3}\,\mathrm{m\,K}$.'
  - key: newtons-law-of-cooling
    name: Newton's law of cooling
    expression: '$$\frac{dT}{dt} = -k(T - T_s)$$'
    note: 'For a small excess over the surroundings at $T_s$; $k$ depends on the body and its surface.'
questions:
  - key: heated-washer
    topic: expansion
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A flat steel washer is heated uniformly. What happens to its inner and outer diameters?
    options:
      - 'The inner decreases and the outer is unchanged'
      - 'The inner increases and the outer increases'
      - 'The inner decreases and the outer increases'
      - 'The inner is unchanged and the outer increases'
    answer: 'B'
    solution: |-
      Every distance in the washer grows by the same fraction $\alpha\,\Delta T$. The hole expands just as a steel disc filling it would.
  - key: flask-overflow
    topic: expansion
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A $500\,\mathrm{mL}$ glass flask is full of a liquid with $\gamma = 5.3 \times 10^{-4}\,\mathrm{K^{-1}}$. The glass has $\alpha = 1.0 \times 10^{-5}\,\mathrm{K^{-1}}$. When both are warmed by $40\,\mathrm{K}$, the volume that overflows is
    options:
      - '$10.0\,\mathrm{mL}$'
      - '$11.2\,\mathrm{mL}$'
      - '$10.6\,\mathrm{mL}$'
      - '$10.4\,\mathrm{mL}$'
    answer: 'A'
    solution: |-
      The flask expands with coefficient $3\alpha$, so the apparent coefficient is $5.0 \times 10^{-4}\,\mathrm{K^{-1}}$. The overflow is $500 \times 5.0 \times 10^{-4} \times 40 = 10.0\,\mathrm{mL}$. Subtracting only $\alpha$ gives $10.4\,\mathrm{mL}$.
  - key: metal-into-water
    topic: calorimetry
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A $500\,\mathrm{g}$ metal block of specific heat capacity $420\,\mathrm{J\,kg^{-1}\,K^{-1}}$ at $95\,\mathrm{{}^\circ C}$ is put into $300\,\mathrm{g}$ of water at $25\,\mathrm{{}^\circ C}$. Take $4200\,\mathrm{J\,kg^{-1}\,K^{-1}}$ for water and neglect the vessel and all losses. Find the final temperature in degrees Celsius.
    answer: '35'
    solution: |-
      The heat capacities are $210$ and $1260\,\mathrm{J\,K^{-1}}$. From $210(95 - T) = 1260(T - 25)$, $7T = 245$ and $T = 35\,\mathrm{{}^\circ C}$.
  - key: peak-wavelength-shift
    topic: transfer
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The peak wavelength of the radiation from a black body shifts from $1500\,\mathrm{nm}$ to $1000\,\mathrm{nm}$. The power that it radiates is multiplied by
    options:
      - '$16/81$'
      - '$9/4$'
      - '$81/16$'
      - '$3/2$'
    answer: 'C'
    solution: |-
      By Wien's law the absolute temperature rises by a factor $3/2$. Power varies as $T^4$, so it rises by $81/16$.
  - key: cold-ice-in-water
    topic: calorimetry
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In an insulated cup of negligible heat capacity, $100\,\mathrm{g}$ of ice at $-16\,\mathrm{{}^\circ C}$ is added to $200\,\mathrm{g}$ of water at $24\,\mathrm{{}^\circ C}$. The specific heats of ice and water are $0.5$ and $1\,\mathrm{cal\,g^{-1}\,K^{-1}}$, and the latent heat is $80\,\mathrm{cal\,g^{-1}}$. How much ice remains at equilibrium?
    options:
      - '$40\,\mathrm{g}$'
      - 'None'
      - '$60\,\mathrm{g}$'
      - '$50\,\mathrm{g}$'
    answer: 'D'
    solution: |-
      Cooling the water to $0\,\mathrm{{}^\circ C}$ releases $4800\,\mathrm{cal}$. Warming the ice takes $800\,\mathrm{cal}$, and the other $4000\,\mathrm{cal}$ melts $50\,\mathrm{g}$. So $50\,\mathrm{g}$ remains. Forgetting to warm the ice leaves $40\,\mathrm{g}$.
  - key: junction-of-two-rods
    topic: transfer
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Two lagged rods of equal cross-section are joined end to end. The first has three times the conductivity and twice the length of the second. The free end of the first is at $100\,\mathrm{{}^\circ C}$ and that of the second at $20\,\mathrm{{}^\circ C}$. The steady temperature of the junction is
    options:
      - '$52\,\mathrm{{}^\circ C}$'
      - '$80\,\mathrm{{}^\circ C}$'
      - '$68\,\mathrm{{}^\circ C}$'
      - '$60\,\mathrm{{}^\circ C}$'
    answer: 'C'
    solution: |-
      The resistances $L/(KA)$ are as $2 : 3$, so the first rod takes $2/5$ of the $80\,\mathrm{K}$ drop. The junction is at $100 - 32 = 68\,\mathrm{{}^\circ C}$. Ignoring the lengths gives $80\,\mathrm{{}^\circ C}$.
  - key: heater-switched-off
    topic: transfer
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A $30\,\mathrm{W}$ heater holds a metal block at a steady $45\,\mathrm{{}^\circ C}$ in a room at $25\,\mathrm{{}^\circ C}$. When the heater is switched off, the block cools to $30\,\mathrm{{}^\circ C}$ in $700\,\mathrm{s}$. Assume Newton's law of cooling and take $\ln 2 = 0.7$. The heat capacity of the block is
    options:
      - '$750\,\mathrm{J\,K^{-1}}$'
      - '$1400\,\mathrm{J\,K^{-1}}$'
      - '$1500\,\mathrm{J\,K^{-1}}$'
      - '$375\,\mathrm{J\,K^{-1}}$'
    answer: 'A'
    solution: |-
      In the steady state the loss is $30/20 = 1.5\,\mathrm{W}$ per kelvin of excess. The excess then decays with time constant $\tau = C/1.5$.

      It falls from $20\,\mathrm{K}$ to $5\,\mathrm{K}$, so $700 = \tau\ln 4$ and $\tau = 500\,\mathrm{s}$. Hence $C = 750\,\mathrm{J\,K^{-1}}$. Assuming a constant loss of $30\,\mathrm{W}$ gives $1400\,\mathrm{J\,K^{-1}}$.
  - key: ice-growing-on-pond
    topic: transfer
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A pond at $0\,\mathrm{{}^\circ C}$ has $2\,\mathrm{cm}$ of ice on it, and the air is at $-10\,\mathrm{{}^\circ C}$. The top of the ice loses $20\,\mathrm{W\,m^{-2}}$ for each kelvin by which it is warmer than the air. Ice has conductivity $2\,\mathrm{W\,m^{-1}\,K^{-1}}$, and forming it releases $3 \times 10^8\,\mathrm{J\,m^{-3}}$. Neglecting the heat capacity of the ice, how long does it take to become $6\,\mathrm{cm}$ thick?
    options:
      - '$2.4 \times 10^4\,\mathrm{s}$'
      - '$7.2 \times 10^4\,\mathrm{s}$'
      - '$6.0 \times 10^4\,\mathrm{s}$'
      - '$8.4 \times 10^4\,\mathrm{s}$'
    answer: 'D'
    solution: |-
      For unit area, the ice of thickness $x$ and its surface are resistances $x/2$ and $1/20$ in series. The heat current removes the latent heat:

      $$3 \times 10^8\,\frac{dx}{dt} = \frac{10}{x/2 + 1/20}$$

      So $t$ is $3 \times 10^7$ times the change in $x^2/4 + x/20$. From $0.02$ to $0.06\,\mathrm{m}$ this change is $0.0028$, giving $8.4 \times 10^4\,\mathrm{s}$. Taking the top of the ice to be at the air temperature gives $2.4 \times 10^4\,\mathrm{s}$.
