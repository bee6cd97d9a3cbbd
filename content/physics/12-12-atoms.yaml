name: Atoms
class: 12
examUnits: [Atoms and nuclei]
streams: [JEE, NEET, MHTCET]
topics:
  - key: alpha-scattering
    name: Alpha-particle scattering
    remedy: |-
      Students forget that the alpha particle has charge $2e$, or scale the closest approach with speed instead of energy. Equate the initial kinetic energy to the electrostatic potential energy at the turning point. Only in a head-on approach does the particle come to rest.
  - key: bohr-model
    name: Bohr model
    remedy: |-
      The powers of $n$ and $Z$ and the signs of the energies are easily mixed up. Learn $r \propto n^2/Z$ and $v \propto Z/n$, and derive period, current and energy from them. Check that $K = -E$ and $U = 2E$, and remember that the first excited state is $n = 2$.
  - key: spectra
    name: Line spectra
    remedy: |-
      Students match the longest wavelength with the largest jump, or leave out $Z^2$ for an ion. Sketch the levels and find the energy gap first: the smallest gap gives the longest wavelength. For successive jumps add energies or frequencies, never wavelengths.
note: |-
  ### The nuclear atom

  Most alpha particles pass almost straight through a thin gold foil, while a very few turn back. The positive charge and nearly all the mass must therefore sit in a tiny **nucleus**. A smaller impact parameter gives a larger deflection.

  ### Bohr's model

  It applies only to **one-electron** atoms and ions.
  - Angular momentum is a whole multiple of $h/2\pi$.
  - An electron in an allowed orbit does not radiate.
  - A jump between levels emits or absorbs one photon with the energy difference.

  The first hydrogen levels are $-13.6$, $-3.4$, $-1.51$ and $-0.85\,\mathrm{eV}$. As $n$ rises, the total energy rises but the kinetic energy falls.

  ### Spectral series of hydrogen

  - **Lyman** ends on $n = 1$ and is ultraviolet.
  - **Balmer** ends on $n = 2$; its first lines are visible.
  - **Paschen, Brackett and Pfund** end on $n = 3, 4, 5$ and are infrared.
formulas:
  - key: closest-approach
    name: Closest approach
    expression: '$$d = \frac{1}{4\pi\varepsilon_0}\frac{2Ze^2}{K}$$'
    note: 'For an alpha particle of kinetic energy $K$ fired head-on at a fixed nucleus of atomic number $Z$.'
  - key: quantised-angular-momentum
    name: Quantised angular momentum
    expression: '$$mvr = \frac{nh}{2\pi}$$'
    note: '$n = 1, 2, 3, \dots$ is the principal quantum number of the orbit.'
  - key: orbit-radius
    name: Orbit radius
    expression: '$$r_n = a_0\frac{n^2}{Z}$$'
    note: '$a_0 = 0.0529\,\mathrm{nm}$ is the Bohr radius. For one-electron atoms and ions.'
  - key: orbital-speed
    name: Orbital speed
    expression: '$$v_n \approx \frac{c}{137}\cdot\frac Zn$$'
    note: '$c$ is the speed of light and $Z$ the atomic number.'
  - key: energy-levels
    name: Energy levels
    expression: '$$E_n = -13.6\frac{Z^2}{n^2}\,\mathrm{eV}$$'
    note: 'Zero energy is at infinite separation. The kinetic energy is $-E_n$ and the potential energy $2E_n$.'
  - key: rydberg-formula
    name: Rydberg formula
    expression: '$$\frac1\lambda = RZ^2\left(\frac1{n_f^2} - \frac1{n_i^2}\right)$$'
    note: 'For emission from level $n_i$ to $n_f$; $R = 1.097 \times 10^7\,\mathrm{m^{-1}}$.'
  - key: number-of-spectral-lines
    name: Number of spectral lines
    expression: '$$N = \frac{n(n - 1)}{2}$$'
    note: 'For a large sample of atoms that return from level $n$ to the ground state.'
questions:
  - key: rare-large-deflections
    topic: alpha-scattering
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      When alpha particles strike a thin gold foil, a very small fraction turn through more than $90^\circ$. This shows that in an atom
    options:
      - 'the nucleus contains uncharged neutrons'
      - 'the positive charge fills a tiny volume'
      - 'the positive charge is spread uniformly'
      - 'the electrons occupy fixed energy levels'
    answer: 'B'
    solution: |-
      Only a concentrated, massive positive charge can repel an alpha particle strongly enough to turn it back, and the rarity of such events shows that it is tiny. The experiment says nothing about energy levels or neutrons.
  - key: faster-alpha-approach
    topic: alpha-scattering
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An alpha particle fired head-on at a fixed heavy nucleus with speed $v$ has a distance of closest approach of $72\,\mathrm{fm}$. With speed $1.5v$ this distance is
    options:
      - '$32\,\mathrm{fm}$'
      - '$48\,\mathrm{fm}$'
      - '$108\,\mathrm{fm}$'
      - '$162\,\mathrm{fm}$'
    answer: 'A'
    solution: |-
      The distance is inversely proportional to the kinetic energy, and so to $v^2$: $72/2.25 = 32\,\mathrm{fm}$. Scaling with $1/v$ gives $48\,\mathrm{fm}$.
  - key: excited-potential-energy
    topic: bohr-model
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The ground-state energy of hydrogen is $-13.6\,\mathrm{eV}$. In the Bohr model, the potential energy of the atom in its third excited state is
    options:
      - '$-3.02\,\mathrm{eV}$'
      - '$-1.70\,\mathrm{eV}$'
      - '$-1.51\,\mathrm{eV}$'
      - '$-0.85\,\mathrm{eV}$'
    answer: 'B'
    solution: |-
      The third excited state has $n = 4$, so $E = -13.6/16 = -0.85\,\mathrm{eV}$ and $U = 2E = -1.70\,\mathrm{eV}$. Taking $n = 3$ gives $-3.02\,\mathrm{eV}$.
  - key: lines-after-absorption
    topic: spectra
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A large sample of ground-state hydrogen atoms absorbs photons of energy $13.056\,\mathrm{eV}$. How many different wavelengths can the sample then emit, on the Bohr model? The ground-state energy is $-13.6\,\mathrm{eV}$.
    answer: '10'
    solution: |-
      The excited level has energy $-0.544\,\mathrm{eV} = -13.6/25\,\mathrm{eV}$, so $n = 5$. Each pair of the five levels gives one line: $5 \times 4/2 = 10$.
  - key: helium-ion-line
    topic: spectra
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The shortest wavelength of the Balmer series of hydrogen is $\lambda$. Neglecting nuclear motion, the wavelength emitted when $\ce{He+}$ goes from $n = 3$ to $n = 2$ is
    options:
      - '$9\lambda/5$'
      - '$20\lambda/9$'
      - '$9\lambda/10$'
      - '$9\lambda/20$'
    answer: 'D'
    solution: |-
      The Balmer limit has $1/\lambda = R/4$. For the ion, $1/\lambda' = 4R(1/4 - 1/9) = 5R/9$. So $\lambda' = 9\lambda/20$. Leaving out $Z^2$ gives $9\lambda/5$.
  - key: orbital-period-ratio
    topic: bohr-model
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In the Bohr model the period of the electron in the ground state of hydrogen is $T$. The period in the $n = 4$ orbit of $\ce{He+}$ is
    options:
      - '$64T$'
      - '$8T$'
      - '$32T$'
      - '$16T$'
    answer: 'D'
    solution: |-
      The period is $2\pi r/v$, with $r \propto n^2/Z$ and $v \propto Z/n$. It therefore scales as $n^3/Z^2 = 64/4 = 16$. The factor 8 is the ratio of the radii alone.
  - key: ion-from-photon-energy
    topic: bohr-model
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A hydrogen-like ion in its first excited state absorbs a $22.95\,\mathrm{eV}$ photon, and the radius of its Bohr orbit becomes four times as large. The ionisation energy of hydrogen is $13.6\,\mathrm{eV}$. The least further energy that frees the electron is
    options:
      - '$7.65\,\mathrm{eV}$'
      - '$3.40\,\mathrm{eV}$'
      - '$30.6\,\mathrm{eV}$'
      - '$1.53\,\mathrm{eV}$'
    answer: 'A'
    solution: |-
      As $r \propto n^2$, the level goes from $n = 2$ to $n = 4$. Then $13.6Z^2(1/4 - 1/16) = 22.95$ gives $Z = 3$. The binding energy at $n = 4$ is $13.6 \times 9/16 = 7.65\,\mathrm{eV}$. Taking $r \propto n$ gives $1.53\,\mathrm{eV}$.
  - key: collision-excitation-threshold
    topic: spectra
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A helium atom strikes a free hydrogen atom that is at rest in its ground state (energy $-13.6\,\mathrm{eV}$). The helium atom has four times the mass of the hydrogen atom and is not itself excited. The least kinetic energy of the helium atom for which the hydrogen atom can afterwards emit a Balmer line is about
    options:
      - '$12.1\,\mathrm{eV}$'
      - '$51.0\,\mathrm{eV}$'
      - '$60.4\,\mathrm{eV}$'
      - '$15.1\,\mathrm{eV}$'
    answer: 'C'
    solution: |-
      A Balmer line needs at least $n = 3$, which takes $13.6 \times 8/9 = 12.09\,\mathrm{eV}$.

      Momentum is conserved, so the most energy is available when the atoms move off with a common velocity. They then keep $4/5$ of the kinetic energy $K$, leaving $K/5$ for excitation.

      So $K = 5 \times 12.09 \approx 60.4\,\mathrm{eV}$. Exciting only to $n = 2$ takes $51.0\,\mathrm{eV}$ but gives a Lyman line alone.
