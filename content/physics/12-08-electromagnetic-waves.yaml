name: Electromagnetic Waves
class: 12
examUnits: [Electromagnetic waves]
streams: [JEE, NEET, MHTCET]
topics:
  - key: displacement-current
    name: Displacement current
    remedy: |-
      Students assume that there is no magnetic field between capacitor plates because no charge crosses the gap. The total displacement current there equals the current in the leads. For a loop smaller than the plates, count only the fraction of the plate area that it encloses.
  - key: wave-properties
    name: Fields and energy of a wave
    remedy: |-
      Marks are lost on the direction of $\vec B$ and on a factor of 2 in the energy. Read the direction of travel from the phase, then check that $\vec E \times \vec B$ points along it. The average $\frac12\varepsilon_0E_0^2$ already includes both the electric and the magnetic energy.
  - key: spectrum
    name: Electromagnetic spectrum
    remedy: |-
      The order of the bands is often reversed when a question switches from frequency to wavelength. Learn one order, radio to gamma for rising frequency, with a source and a use for each band. Convert a given frequency or energy to wavelength before naming the band.
note: |-
  ### Displacement current

  A changing electric flux produces a magnetic field just as a conduction current does. Between the plates of a charging capacitor, the displacement current equals the current in the wires.

  ### The wave

  - **Accelerated** charges radiate; charges at rest or in uniform motion do not.
  - $\vec E$ and $\vec B$ are in phase and perpendicular to each other. The wave travels along $\vec E \times \vec B$.
  - The electric and magnetic fields carry **equal** shares of the energy.
  - In a medium the speed and wavelength fall, but the frequency stays the same.

  ### The spectrum, by rising frequency

  - Radio waves: from aerials; broadcasting.
  - Microwaves: from klystrons and magnetrons; radar and ovens.
  - Infrared: from hot bodies; remote controls.
  - Visible light: about $700$ to $400\,\mathrm{nm}$.
  - Ultraviolet: absorbed by ozone; water purifiers.
  - X-rays: from fast electrons striking a metal; imaging.
  - Gamma rays: from nuclei; cancer treatment.
formulas:
  - key: displacement-current
    name: Displacement current
    expression: '$$i_d = \varepsilon_0\frac{d\Phi_E}{dt}$$'
    note: '$\Phi_E$ is the electric flux. For a whole capacitor, $i_d = C\,dV/dt$.'
  - key: ampere-maxwell-law
    name: Ampere-Maxwell law
    expression: '$$\oint \vec B \cdot d\vec l = \mu_0(i_c + i_d)$$'
    note: '$i_c$ and $i_d$ are the conduction and displacement currents through the loop.'
  - key: speed-in-a-medium
    name: Speed in a medium
    expression: '$$v = \frac{c}{\sqrt{\mu_r\varepsilon_r}}$$'
    note: '$\mu_r$ and $\varepsilon_r$ are the relative permeability and permittivity; $c = 1/\sqrt{\mu_0\varepsilon_0}$.'
  - key: field-amplitudes
    name: Field amplitudes
    expression: '$$E_0 = cB_0$$'
    note: 'For a plane wave in vacuum. In a medium replace $c$ by the wave speed.'
  - key: intensity
    name: Intensity
    expression: '$$I = \tfrac12\varepsilon_0E_0^2c$$'
    note: 'Average power per unit area of a plane wave of amplitude $E_0$ in vacuum.'
  - key: momentum-delivered
    name: Momentum delivered
    expression: '$$p = \frac{U}{c}$$'
    note: 'For energy $U$ fully absorbed. It doubles for perfect reflection at normal incidence.'
questions:
  - key: shortest-wavelength-band
    topic: spectrum
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which of these radiations has the shortest wavelength in vacuum?
    options:
      - 'Infrared from a remote control'
      - 'Microwaves from an airport radar'
      - 'Green light from a traffic signal lamp'
      - 'Ultraviolet from a water purifier'
    answer: 'D'
    solution: |-
      Wavelength falls in the order microwaves, infrared, visible light, ultraviolet. Of these four, ultraviolet has the highest frequency and the shortest wavelength.
  - key: match-bands-to-sources
    topic: spectrum
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Match each radiation with its usual source.

      | Radiation | Source |
      | --- | --- |
      | P. Microwaves | I. Decay of a nucleus |
      | Q. Infrared | II. Magnetron |
      | R. X-rays | III. Vibrating molecules |
      | S. Gamma rays | IV. Fast electrons hitting a metal |
    options:
      - 'P-IV, Q-III, R-II, S-I'
      - 'P-III, Q-II, R-IV, S-I'
      - 'P-II, Q-III, R-I, S-IV'
      - 'P-II, Q-III, R-IV, S-I'
    answer: 'D'
    solution: |-
      A magnetron generates microwaves and molecular vibrations emit infrared. X-rays are produced when fast electrons strike a metal target, whereas gamma rays come from the nucleus itself.
  - key: ramped-capacitor
    topic: displacement-current
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      The voltage across a $4\,\mathrm{\mu F}$ air capacitor rises steadily from $10\,\mathrm{V}$ to $40\,\mathrm{V}$ in $2\,\mathrm{ms}$. The displacement current between its plates is
    options:
      - '$50\,\mathrm{mA}$'
      - '$60\,\mathrm{mA}$'
      - '$0\,\mathrm{mA}$'
      - '$80\,\mathrm{mA}$'
    answer: 'B'
    solution: |-
      $dV/dt = 30/0.002 = 1.5 \times 10^4\,\mathrm{V\,s^{-1}}$, so $i_d = C\,dV/dt = 60\,\mathrm{mA}$. Using the final voltage instead of the change gives $80\,\mathrm{mA}$.
  - key: magnetic-amplitude
    topic: wave-properties
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      The electric field of a plane wave in vacuum has amplitude $13.5\,\mathrm{V\,m^{-1}}$. Find the amplitude of its magnetic field in nanotesla. Take $c = 3 \times 10^8\,\mathrm{m\,s^{-1}}$.
    answer: '45'
    solution: |-
      $B_0 = E_0/c = 13.5/(3 \times 10^8)$, which is $4.5 \times 10^{-8}\,\mathrm{T} = 45\,\mathrm{nT}$.
  - key: magnetic-field-direction
    topic: wave-properties
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A wave in vacuum has $\vec E = E_0\cos(kz + \omega t)\,\hat i$, where $k$ and $\omega$ are positive. Its magnetic field is
    options:
      - '$-\frac{E_0}{c}\cos(kz + \omega t)\,\hat k$'
      - '$-\frac{E_0}{c}\cos(kz + \omega t)\,\hat j$'
      - '$-\frac{E_0}{c}\sin(kz + \omega t)\,\hat j$'
      - '$+\frac{E_0}{c}\cos(kz + \omega t)\,\hat j$'
    answer: 'B'
    solution: |-
      The phase $kz + \omega t$ means travel along $-\hat k$. As $\hat i \times (-\hat j) = -\hat k$, the magnetic field is along $-\hat j$ when $\vec E$ is along $\hat i$. It is in phase with $\vec E$ and has amplitude $E_0/c$. The direction $+\hat j$ would suit a wave travelling along $+z$.
  - key: permittivity-from-wave
    topic: wave-properties
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      In a non-magnetic medium a wave has $E = 20\sin(5x - 6 \times 10^8t)$ in SI units. With $c = 3 \times 10^8\,\mathrm{m\,s^{-1}}$, the relative permittivity of the medium is
    options:
      - '$0.16$'
      - '$1.58$'
      - '$6.25$'
      - '$2.50$'
    answer: 'C'
    solution: |-
      $v = \omega/k = 1.2 \times 10^8\,\mathrm{m\,s^{-1}}$, so $c/v = 2.5$. With $\mu_r = 1$, $\varepsilon_r = (c/v)^2 = 6.25$. The value $2.5$ is the refractive index.
  - key: field-inside-and-outside-plates
    topic: displacement-current
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A capacitor with circular plates of radius $6\,\mathrm{cm}$ is charged through long straight axial leads. In the plane midway between the plates, the magnetic field $2\,\mathrm{cm}$ from the axis is $B$. Neglecting fringing, at what other distance from the axis in this plane is the field also $B$?
    options:
      - '$54\,\mathrm{cm}$'
      - '$10\,\mathrm{cm}$'
      - '$18\,\mathrm{cm}$'
      - '$12\,\mathrm{cm}$'
    answer: 'C'
    solution: |-
      A loop of radius $r < R$ encloses the displacement current $ir^2/R^2$, so $B = \mu_0ir/(2\pi R^2)$. Outside, $B = \mu_0i/(2\pi r')$. Equating gives $r' = R^2/r = 36/2 = 18\,\mathrm{cm}$. The field is not symmetric about the rim, so $10\,\mathrm{cm}$ is wrong.
  - key: force-on-distant-plate
    topic: wave-properties
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      At $2\,\mathrm{m}$ from an isotropic point source in vacuum, the electric field has amplitude $600\,\mathrm{V\,m^{-1}}$. A flat plate of area $20\,\mathrm{cm^2}$, $6\,\mathrm{m}$ from the source, faces it squarely. It reflects half the incident energy straight back and absorbs the rest. Taking $\varepsilon_0 = 9 \times 10^{-12}\,\mathrm{F\,m^{-1}}$, the average force on it is
    options:
      - '$5.4 \times 10^{-10}\,\mathrm{N}$'
      - '$3.6 \times 10^{-10}\,\mathrm{N}$'
      - '$1.08 \times 10^{-9}\,\mathrm{N}$'
      - '$7.2 \times 10^{-10}\,\mathrm{N}$'
    answer: 'A'
    solution: |-
      Intensity falls as $1/r^2$, so the amplitude falls as $1/r$, to $200\,\mathrm{V\,m^{-1}}$ at the plate. There $I/c = \frac12\varepsilon_0E_0^2 = 1.8 \times 10^{-7}\,\mathrm{Pa}$.

      The absorbed half delivers its momentum once and the reflected half twice, so the pressure is $1.5I/c = 2.7 \times 10^{-7}\,\mathrm{Pa}$.

      Multiplying by $2 \times 10^{-3}\,\mathrm{m^2}$ gives $5.4 \times 10^{-10}\,\mathrm{N}$. Ignoring the reflection gives $3.6 \times 10^{-10}\,\mathrm{N}$.
