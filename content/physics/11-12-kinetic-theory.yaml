name: Kinetic Theory
class: 11
examUnits: [Kinetic theory of gases]
streams: [JEE, NEET, MHTCET]
topics:
  - key: speeds
    name: Gas laws and molecular speeds
    remedy: |-
      Marks are lost by using Celsius temperatures or a molar mass in grams. Convert to kelvin and kilograms per mole before substituting. At one temperature all gases share the same mean translational energy, so the lighter molecules move faster.
  - key: equipartition
    name: Equipartition and specific heats
    remedy: |-
      Students average the values of $\gamma$ for a mixture, or use three degrees of freedom for every gas. Count the degrees of freedom of each gas and add the internal energies $\tfrac f2 nRT$. Find $C_V$ of the mixture first and only then $\gamma$; a vibrational mode adds $R$ to $C_V$.
note: |-
  ### The ideal gas

  - Molecules are tiny, move at random and collide elastically. Pressure comes from the momentum that they give to the walls.
  - Absolute temperature measures the mean **translational** kinetic energy, which is the same for every gas.
  - In a mixture, the partial pressures add.

  ### Speeds and collisions

  - Most probable, mean and rms speeds are as $\sqrt2 : \sqrt{8/\pi} : \sqrt3$. Each varies as $\sqrt{T/M}$.
  - The mean free path depends on the number density and the size of the molecules. Heating a gas in a rigid, closed vessel does not change it.

  ### Equipartition

  - Each squared term in the energy holds $\tfrac12 k_BT$ on average.
  - Monatomic gas: $f = 3$ and $\gamma = 5/3$.
  - Rigid diatomic gas: $f = 5$ and $\gamma = 7/5$.
  - A vibrational mode counts **twice**, since it has both kinetic and potential energy.
  - When gases mix in a rigid, insulated vessel, the total internal energy is conserved.
formulas:
  - key: ideal-gas-equation
    name: Ideal gas equation
    expression: '$$PV = nRT = Nk_BT$$'
    note: '$n$ is the number of moles, $N$ the number of molecules and $T$ is in kelvin.'
  - key: pressure-of-a-gas
    name: Pressure of a gas
    expression: '$$P = \tfrac13\rho v_{\text{rms}}^2$$'
    note: '$\rho$ is the density of an ideal gas in equilibrium.'
  - key: root-mean-square-speed
    name: Root mean square speed
    expression: '$$v_{\text{rms}} = \sqrt{\frac{3RT}{M}}$$'
    note: '$M$ is the molar mass in kilograms per mole.'
  - key: mean-translational-energy
    name: Mean translational energy
    expression: '$$\bar K = \tfrac32 k_BT$$'
    note: 'Per molecule, for any ideal gas. $k_B = 1.38 \times 10^{-23}\,\mathrm{J\,K^{-1}}$.'
  - key: ratio-of-specific-heats
    name: Ratio of specific heats
    expression: '$$\gamma = 1 + \frac2f$$'
    note: '$f$ is the number of squared energy terms per molecule, and $C_V = fR/2$.'
  - key: heat-capacity-of-a-mixture
    name: Heat capacity of a mixture
    expression: '$$C_V = \frac{n_1C_{V1} + n_2C_{V2}}{n_1 + n_2}$$'
    note: 'For $n_1$ and $n_2$ moles of ideal gases that do not react.'
  - key: mean-free-path
    name: Mean free path
    expression: '$$\lambda = \frac{1}{\sqrt2\,\pi d^2n}$$'
    note: 'Here $n$ is the number of molecules per unit volume and $d$ is their diameter.'
questions:
  - key: nitrogen-degrees-of-freedom
    topic: equipartition
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A nitrogen molecule is treated as rigid. Its numbers of translational and rotational degrees of freedom are, respectively,
    options:
      - '3 and 0'
      - '3 and 2'
      - '2 and 3'
      - '3 and 3'
    answer: 'B'
    solution: |-
      It can move along three axes and rotate about the two axes perpendicular to its bond. Rotation about the bond itself stores no thermal energy.
  - key: warming-for-faster-molecules
    topic: speeds
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A gas is at $47\,\mathrm{{}^\circ C}$. At what temperature is the rms speed of its molecules $50\%$ greater?
    options:
      - '$720\,\mathrm{{}^\circ C}$'
      - '$207\,\mathrm{{}^\circ C}$'
      - '$106\,\mathrm{{}^\circ C}$'
      - '$447\,\mathrm{{}^\circ C}$'
    answer: 'D'
    solution: |-
      Since $T \propto v_{\text{rms}}^2$, the new temperature is $320 \times 2.25 = 720\,\mathrm{K}$, or $447\,\mathrm{{}^\circ C}$. Scaling the Celsius value gives $106\,\mathrm{{}^\circ C}$.
  - key: internal-energy-from-pressure
    topic: equipartition
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A $4\,\mathrm{L}$ vessel holds an ideal gas of rigid diatomic molecules at $150\,\mathrm{kPa}$. Find its internal energy in joules.
    answer: '1500'
    solution: |-
      $U = \tfrac52 nRT = \tfrac52 PV$. Here $PV = 600\,\mathrm{J}$, so $U = 1500\,\mathrm{J}$.
  - key: helium-argon-flask
    topic: speeds
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A flask holds helium (molar mass 4) and argon (molar mass 40) in equilibrium. The ratios, helium to argon, of the mean kinetic energy per atom and of the rms speed are
    options:
      - '$10$ and $\sqrt{10}$'
      - '$1/10$ and $1$'
      - '$1$ and $\sqrt{10}$'
      - '$1$ and $10$'
    answer: 'C'
    solution: |-
      The mean kinetic energy, $\tfrac32 k_BT$, depends only on temperature. The rms speed varies as $1/\sqrt M$, so its ratio is $\sqrt{40/4} = \sqrt{10}$.
  - key: mixture-heat-ratio
    topic: equipartition
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A mixture contains $12\,\mathrm{g}$ of helium (molar mass 4) and $28\,\mathrm{g}$ of nitrogen (molar mass 28, rigid molecules). Its ratio $C_P/C_V$ is
    options:
      - '$11/7$'
      - '$8/5$'
      - '$13/9$'
      - '$3/2$'
    answer: 'A'
    solution: |-
      There are 3 moles of helium and 1 of nitrogen, so $C_V = (4.5R + 2.5R)/4 = 7R/4$. Then $C_P = 11R/4$ and the ratio is $11/7$. Averaging the two values of $\gamma$ by moles gives $8/5$.
  - key: collisions-in-sealed-vessel
    topic: speeds
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A gas of hard spherical molecules is heated in a sealed, rigid vessel until its pressure is four times as large. Its mean free path and the collision frequency of a molecule are multiplied, respectively, by
    options:
      - '$1/4$ and $8$'
      - '$1$ and $2$'
      - '$4$ and $1/2$'
      - '$1$ and $4$'
    answer: 'B'
    solution: |-
      The number density is unchanged, so the mean free path is too. The absolute temperature is four times as large, so the mean speed and the collision frequency $\bar v/\lambda$ double.
  - key: connected-bulbs
    topic: speeds
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      Bulbs of volumes $V$ and $2V$, joined by a thin tube, hold an ideal gas at $300\,\mathrm{K}$. The larger bulb is heated to $400\,\mathrm{K}$ while the smaller stays at $300\,\mathrm{K}$. What fraction of all the gas passes, net, through the tube?
    options:
      - '$1/15$'
      - '$1/5$'
      - '$1/6$'
      - '$1/10$'
    answer: 'A'
    solution: |-
      The pressures are equal, so the amounts are proportional to $V/T$, that is $1/300 : 2/400 = 2 : 3$. The share in the smaller bulb rises from $1/3$ to $2/5$, a change of $1/15$. Assuming that the pressure stays at its first value gives $1/6$.
  - key: partly-dissociated-gas
    topic: equipartition
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      An ideal gas of rigid diatomic molecules is heated in a sealed, rigid vessel from $T$ to $4T$, and some of the molecules split into atoms. The pressure becomes five times its first value. With its composition held fixed, the final mixture has $C_P/C_V$ equal to
    options:
      - '$23/15$'
      - '$13/9$'
      - '$31/21$'
      - '$3/2$'
    answer: 'C'
    solution: |-
      Since $P \propto nT$, the number of moles rises by a factor $5/4$. If a fraction $x$ splits, $1 + x = 5/4$, so each original mole gives $3/4$ mole of molecules and $1/2$ mole of atoms.

      The heat capacity at constant volume is $\tfrac34 \cdot \tfrac52 R + \tfrac12 \cdot \tfrac32 R = 21R/8$. At constant pressure it is greater by $5R/4$, that is $31R/8$. The ratio is $31/21$.

      Counting one atom for each split molecule gives $13/9$.
